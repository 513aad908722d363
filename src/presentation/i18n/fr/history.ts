import type { history as english } from '../en/history';

export const history: typeof english = {
  title: 'Historique',
  search: 'Rechercher par libellé',
  clearSearch: 'Effacer la recherche',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  testPosition: 'Test %{number} sur %{total}',
  firstTestTime: 'premier à %{time}',
  firstTestDate: 'premier le %{date}',
  recordCount: {
    one: '%{count} test enregistré',
    other: '%{count} tests enregistrés',
  },
  matchCount: {
    one: '%{count} résultat',
    other: '%{count} résultats',
  },
  swipeHint: 'Balayez un test vers la gauche pour le supprimer.',
  loading: 'Chargement des tests enregistrés…',
  searchingOlder: 'Recherche dans les tests plus anciens…',
  emptyTitle: 'Aucune interprétation enregistrée',
  emptyMessage: 'Touchez Enregistrer sur un résultat pour le garder ici, sur ce téléphone uniquement.',
  startTest: 'Nouveau test',
  noMatchTitle: 'Aucun libellé ne correspond',
  noMatchMessage: 'Vérifiez l’orthographe ou essayez une partie plus courte du libellé.',
  loadFailedTitle: 'Impossible de charger l’historique',
  unreadableTitle: {
    one: '%{count} test enregistré est illisible',
    other: '%{count} tests enregistrés sont illisibles',
  },
  nothingErased: 'Rien n’a été effacé. Réessayez ou mettez l’application à jour.',
  delete: 'Supprimer',
  deleted: 'Test supprimé',
  deleteAll: 'Tout supprimer',
  deleteAllTitle: 'Supprimer tous les tests ?',
  deleteAllMessage:
    'Tous les tests enregistrés, même illisibles, et la saisie en cours dans Nouveau seront effacés. Cette action est irréversible. Vos réglages sont conservés.',
  failure: {
    deleteOne: 'Impossible de supprimer le test ; il reste enregistré.',
    deleteAll: 'Impossible de tout supprimer ; les tests affichés restent enregistrés.',
    undo: 'Impossible de restaurer le test supprimé.',
  },
};
