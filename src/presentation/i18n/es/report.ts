import type { report as english } from '../en/report';

export const report: typeof english = {
  title: 'Informe',
  subtitle: 'Tal como se compartirá',
  documentTitle: 'Informe de tromboelastometría',
  sharedScale: 'Misma escala en todas las curvas.',
  noFibrinogenDose: 'Sin dosis: no se ha hallado déficit de fibrinógeno.',
  fibrinogenNotAssessable: 'Sin dosis: no se ha introducido ninguna amplitud de FIBTEM.',
  saveImage: 'Guardar imagen',
  share: 'Compartir',
  shareText: 'Compartir como texto',
  preparing: 'Preparando la imagen…',
  shareFailed: 'No se ha podido compartir el informe. Reinténtelo o compártalo como texto.',
  shareTextFailed: 'No se ha podido compartir el texto. Reinténtelo.',
};
