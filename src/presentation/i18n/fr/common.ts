import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  undo: 'Annuler',
  retry: 'Réessayer',
  untitledTest: 'Test sans libellé',
  tabs: {
    Entry: 'Nouveau',
    History: 'Historique',
    Algorithm: 'Algorithme',
    Guide: 'Guide',
    Settings: 'Réglages',
  },
  keypad: {
    previous: 'Champ précédent',
    next: 'Champ suivant',
    done: 'OK',
  },
  disclaimer: {
    title: 'Avant de commencer',
    changedTitle: 'Cet avertissement a changé',
    tagline: 'Lisez une thromboélastométrie au lit du patient.',
    accept: 'J’ai compris',
    footer: 'Aide pédagogique, pas un dispositif médical. Vérifiez avec votre protocole local.',
    purpose: {
      title: 'Formation et aide à la décision',
      body: 'Pour les professionnels de santé. Ce n’est pas un dispositif médical : il ne pose pas de diagnostic et ne remplace pas le jugement clinique.',
    },
    verify: {
      title: 'Vérifiez chaque norme et chaque dose',
      body: 'Elles sont indicatives et dépendent de votre laboratoire, du réactif et du protocole. Aucun clinicien n’a relu ces règles.',
    },
    privacy: {
      title: 'Tout reste sur ce téléphone',
      body: 'Sans compte ni collecte de données personnelles. Seul ce que vous partagez quitte l’appareil.',
    },
    independence: {
      title: 'Indépendant',
      body: 'Sans lien avec un fabricant d’analyseur, ni approuvé par lui.',
    },
  },
  crash: {
    title: 'Une erreur est survenue',
    message: 'Les valeurs saisies et vos tests enregistrés sont conservés.',
    action: 'Revenir à la saisie',
  },
  settingsFault: {
    preferences: {
      load: 'Vos préférences n’ont pas pu être lues : celles par défaut s’appliquent, normes adultes comprises. Les modifications ne sont pas enregistrées.',
      save: 'Vos préférences n’ont pas pu être enregistrées. Elles s’appliquent jusqu’à la fermeture de l’application.',
    },
    protocol: {
      load: 'Vos normes et constantes de dose locales n’ont pas pu être lues : celles par défaut s’appliquent. Les modifications ne sont pas enregistrées.',
      save: 'Vos normes et constantes de dose n’ont pas pu être enregistrées. Elles s’appliquent jusqu’à la fermeture de l’application.',
    },
    replace: 'Remplacer',
    replaceTitle: 'Remplacer les réglages illisibles ?',
    replaceMessage: 'Les réglages stockés sont effacés définitivement et remplacés par ceux en cours.',
  },
  errorCount: {
    one: '1 erreur',
    other: '%{count} erreurs',
  },
  zoom: {
    in: 'Zoom avant',
    out: 'Zoom arrière',
    reset: 'Réinitialiser le zoom, actuellement %{scale}',
  },
};
