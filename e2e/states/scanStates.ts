import type { PreviewApp, ScreenState } from '../PreviewApp';

function openScan(app: PreviewApp) {
  return app.pressButton(app.t('entry.scan'));
}

async function takePhoto(app: PreviewApp, expectedText: string) {
  await openScan(app);
  await app.pressButton(app.t('scan.camera.shutter'));
  await app.waitForText(expectedText);
}

function openReview(app: PreviewApp) {
  return takePhoto(app, app.t('scan.review.title'));
}

async function applyScan(app: PreviewApp, expectedText: string) {
  await openReview(app);
  await app.page.getByTestId('apply-button').click();
  await app.waitForText(expectedText);
}

/** `scenario` is one of dev/scan/scanScenario.ts. */
function createState(name: string, scenario: string, open: ScreenState['open']): ScreenState {
  return { name: `scan-${name}`, query: `scan=${scenario}&hideBanner`, open };
}

export const SCAN_STATES: ScreenState[] = [
  createState('asking', 'asking', openScan),
  createState('denied', 'denied', openScan),
  createState('camera-unavailable', 'unavailable', openScan),
  createState('camera', 'full', openScan),
  createState('camera-torch', 'full', async (app) => {
    await openScan(app);
    await app.page.getByRole('switch', { name: app.t('scan.camera.torch') }).click();
  }),
  createState('reading', 'slow', (app) => takePhoto(app, app.t('scan.reading.title'))),
  createState('review', 'full', openReview),
  createState('review-doubtful', 'doubtful', openReview),
  createState('review-edited', 'doubtful', async (app) => {
    await openReview(app);
    await app.page.getByTestId('scan-field-FIBTEM.a5').fill('5');
    await app.page.getByTestId('scan-field-EXTEM.a10').fill('330');
  }),
  createState('photo-zoomed', 'doubtful', async (app) => {
    await openReview(app);
    await app.pressButton(app.t('scan.photo.open'));
    await app.pressButton(app.t('common.zoom.in'));
  }),
  createState('nothing-found', 'empty', (app) => takePhoto(app, app.t('scan.noValues'))),
  createState('other-analyzer', 'teg', (app) =>
    takePhoto(app, app.t('scan.otherAnalyzer.title', { name: 'TEG' })),
  ),
  createState('would-replace', 'full', async (app) => {
    await app.typeValues({ weightKg: 82, 'EXTEM.ct': 70, 'EXTEM.a5': 41 });
    await applyScan(app, app.t('entry.patientCheck.title'));
  }),
  createState('filled-new', 'full', (app) => applyScan(app, app.t('entry.scanNotice'))),
  { name: 'scan-sample-banner', query: 'scan=text', open: openReview },
];
