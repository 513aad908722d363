import type { PreviewApp, ScreenState } from '../PreviewApp';
import { NO_PATTERN_CASE } from './resultsStates';

export async function openReport(app: PreviewApp, values = {}) {
  await app.interpretValues(values);
  await app.pressButton(app.t('results.report'));
  await app.waitForText(app.t('report.subtitle'));
}

async function shareReport(app: PreviewApp) {
  await openReport(app);
  await app.pressButton(app.t('report.saveImage'));
}

export const REPORT_STATES: ScreenState[] = [
  { name: 'report-five-channels', query: 'seed=draft', open: openReport },
  {
    name: 'report-one-channel',
    open: (app) => openReport(app, { weightKg: 70, 'FIBTEM.ct': 104, 'FIBTEM.a5': 5 }),
  },
  { name: 'report-no-findings', open: (app) => openReport(app, NO_PATTERN_CASE) },
  { name: 'report-comparison', query: 'seed=repeatTest', open: openReport },
  { name: 'report-preparing', query: 'seed=draft&share=hang', open: shareReport },
  { name: 'report-sharing-failed', query: 'seed=draft&share=fail', open: shareReport },
];
