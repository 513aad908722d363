import type { results as english } from '../en/results';

export const results: typeof english = {
  title: 'Résultats',
  editValues: 'Modifier',
  save: 'Enregistrer',
  saved: 'Enregistré',
  saveFailed: 'Enregistrement impossible ; votre résultat reste affiché',
  report: 'Rapport',
  recordDate: 'Test enregistré du %{date}',
  recordCaveat: 'Affiché avec les normes et constantes de dose de ce moment.',
  repeatTest: 'Répéter le test',
  showOnAlgorithm: 'Voir sur l’algorithme',
  aboutPattern: 'À propos de ce profil',
  replaceEntryTitle: 'Remplacer la saisie en cours ?',
  replaceEntryMessage: 'L’onglet Nouveau contient des valeurs non enregistrées. Elles seront effacées.',
  replaceEntry: 'Remplacer',
  comparison: {
    title: 'Depuis le test précédent',
    elapsed: '%{duration} après le test du %{date}',
    noFindings: 'Aucun profil détecté dans les deux tests.',
    missingTests: 'Un test antérieur de ce cas a été supprimé ou n’a pas pu être lu.',
    trendTitle: 'Évolution',
    status: {
      resolved: 'Corrigé',
      persisting: 'Persiste',
      new: 'Nouveau',
      notReassessed: 'Non réévalué',
      notSeenSoFar: 'Non vu à ce stade',
      nowAssessable: 'Désormais évaluable : présent',
      nowMasked: 'Désormais masqué',
      inconclusive: 'Valeur encore anormale',
    },
  },
  staleNotice:
    'Ces valeurs ont été saisies le %{date}. Vérifiez qu’elles sont toujours d’actualité et celles de ce patient.',
};
