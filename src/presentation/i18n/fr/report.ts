import type { report as english } from '../en/report';

export const report: typeof english = {
  title: 'Rapport',
  subtitle: 'Tel qu’il sera partagé',
  documentTitle: 'Rapport de thromboélastométrie',
  sharedScale: 'Même échelle pour toutes les courbes.',
  noFibrinogenDose: 'Pas de dose : aucun déficit en fibrinogène trouvé.',
  fibrinogenNotAssessable: 'Pas de dose : aucune amplitude FIBTEM saisie.',
  saveImage: 'Enregistrer l’image',
  share: 'Partager',
  shareText: 'Partager en texte',
  preparing: 'Préparation de l’image…',
  shareFailed: 'Le rapport n’a pas pu être partagé. Réessayez, ou partagez-le en texte.',
  shareTextFailed: 'Le texte n’a pas pu être partagé. Réessayez.',
};
