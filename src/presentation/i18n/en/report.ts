export const report = {
  title: 'Report',
  subtitle: 'As it will be shared',
  documentTitle: 'Thromboelastometry report',
  sharedScale: 'Same scale on every curve.',
  noFibrinogenDose: 'No dose: no fibrinogen deficiency found.',
  fibrinogenNotAssessable: 'No dose: no FIBTEM amplitude was entered.',
  saveImage: 'Save image',
  share: 'Share',
  shareText: 'Share as text',
  preparing: 'Preparing the image…',
  shareFailed: 'Could not share the report. Try again, or share it as text.',
  shareTextFailed: 'Could not share the text. Try again.',
};
