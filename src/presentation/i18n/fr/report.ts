import type { report as english } from '../en/report';

export const report: typeof english = {
  title: 'Compte rendu',
  subtitle: 'Tel qu’il sera partagé',
  documentTitle: 'Compte rendu de thromboélastométrie',
  sharedScale: 'Même échelle pour toutes les courbes.',
  noFibtem: 'Aucune amplitude FIBTEM saisie',
  noFibrinogenDose: 'Pas de dose : aucun déficit en fibrinogène trouvé.',
  fibrinogenNotAssessable: 'Pas de dose : le fibrinogène n’est pas évaluable.',
  saveImage: 'Enregistrer l’image',
  share: 'Partager',
  shareText: 'Partager en texte',
  shareTextShort: 'Texte',
  preparing: 'Préparation de l’image…',
  shareFailed: 'Le compte rendu n’a pas pu être partagé. Réessayez, ou partagez-le en texte.',
  shareTextFailed: 'Le texte n’a pas pu être partagé. Réessayez.',
};
