import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  appearance: 'Affichage',
  language: 'Langue',
  theme: 'Thème',
  option: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  protocol: 'Protocole local',
  protocolCaption: 'À adapter à votre laboratoire et à votre réactif.',
  about: 'À propos',
  disclaimer: 'Avertissement',
  version: 'Version %{version}',
  editor: {
    subtitle: 'S’applique après enregistrement',
    save: 'Enregistrer',
    saved: 'Enregistré. Les tests de l’historique ne changent pas.',
    notStored: 'Non enregistré : ces valeurs ne s’appliquent que jusqu’à la fermeture de l’application.',
    correctField: 'Pour enregistrer, corrigez : %{field}',
    edited: 'valeur modifiée',
    defaultValue: 'Défaut : %{value}',
    noDefault: 'Défaut : vide',
    discardTitle: 'Abandonner les modifications ?',
    discardMessage: 'Elles ne sont pas enregistrées : les valeurs précédentes restent en vigueur.',
    discard: 'Abandonner',
    reset: 'Réinitialiser',
    resetTitle: 'Rétablir les valeurs par défaut ?',
  },
  ranges: {
    title: 'Normes de référence',
    active: 'Normes actives',
    activeCaption:
      'Un contexte obstétrical ou pédiatrique, ou un poids inférieur à %{weight}, sélectionne ses propres normes. Vous pouvez aussi les choisir pour un cas dans Nouveau.',
    edit: 'Modifier les limites',
    editCaption: 'Les tests enregistrés gardent les limites qui ont servi à les interpréter.',
    unedited: 'Par défaut',
    editedCount: {
      one: '%{count} modifiée',
      other: '%{count} modifiées',
    },
    editedSummary: {
      one: '%{count} limite diffère des valeurs par défaut.',
      other: '%{count} limites diffèrent des valeurs par défaut.',
    },
    resetMessage:
      'Toutes les limites de ces normes reprennent leur valeur par défaut. Les autres normes et vos tests enregistrés ne changent pas.',
    help: 'Une valeur égale à la limite est dans la norme, et une limite vide ne signale rien. APTEM et HEPTEM ont leurs propres limites.',
    limitLabel: {
      low: 'Basse',
      high: 'Haute',
      trigger: 'Seuil',
    },
    limitName: {
      low: 'limite basse',
      high: 'limite haute',
      trigger: 'seuil de traitement',
    },
    triggerTitle: 'Les limites basses d’A5 et d’A10 sont des seuils de traitement',
    triggerWarning:
      'Le minimum imprimé par l’analyseur est plus bas. Le recopier ici ferait manquer un déficit en fibrinogène chez un patient qui saigne.',
    error: {
      lowAboveHigh: 'La limite basse ne peut pas dépasser la limite haute.',
      requiredByRule: 'Une règle utilise cette limite : elle ne peut pas rester vide.',
    },
  },
  constants: {
    title: 'Constantes de dose',
    limits: 'De %{min} à %{max}',
    example: 'Exemple de calcul',
    editedSummary: 'Les constantes en vigueur diffèrent des valeurs par défaut.',
    resetMessage:
      'Le diviseur revient à %{divisor} et la hausse par unité à %{platelets}. Vos tests enregistrés ne changent pas.',
    fibrinogenDivisor: {
      name: 'Diviseur',
      formula: 'Grammes = hausse d’A5 visée × poids ÷ diviseur',
      example: 'Adulte de %{weight}, pour augmenter l’A5 FIBTEM de %{amplitude}.',
      caption: 'Un diviseur plus bas donne une dose plus élevée, y compris sous %{weight}.',
    },
    plateletMmPerUnit: {
      name: 'Hausse par unité',
      formula: 'Unités = (limite basse − amplitude EXTEM) ÷ hausse par unité',
      example: 'Adulte de %{weight} avec une A5 EXTEM de %{amplitude}, normes par défaut.',
      caption:
        'Une unité est une dose adulte, en mélange ou d’aphérèse. Sous %{weight}, la dose est en mL/kg et n’utilise pas cette constante.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    summary: 'Sur ce téléphone',
    collection: {
      title: 'Aucune collecte',
      body: 'Ni compte, ni mesure d’audience, ni serveur. L’application fonctionne hors ligne.',
    },
    storage: {
      title: 'Ce qui est stocké',
      body: 'Vos tests enregistrés, vos réglages et la saisie en cours. Ils sont exclus des sauvegardes et protégés par le seul verrouillage du téléphone.',
    },
    labels: {
      title: 'Des libellés anonymes',
      body: 'Indiquez une salle ou un lit, jamais un nom ni un numéro de dossier. Le libellé figure sur le rapport.',
    },
    photos: {
      title: 'Photos',
      body: 'Un résultat scanné est lu sur ce téléphone. La photo n’est jamais envoyée ni enregistrée avec le test.',
    },
    sharing: {
      title: 'Ce qui quitte le téléphone',
      body: 'Seulement un rapport que vous partagez. Ouvrir une source du Guide contacte ce site, sans lui transmettre de données de test.',
    },
    deletion: {
      title: 'Supprimer vos données',
      body: 'Tout supprimer, dans Historique, efface tous les tests et la saisie en cours. Désinstaller l’application efface aussi vos réglages.',
    },
  },
};
