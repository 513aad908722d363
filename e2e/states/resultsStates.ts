import type { PreviewApp, ScreenState } from '../PreviewApp';

export const MAIN_CASE = { weightKg: 70, 'EXTEM.ct': 96, 'EXTEM.a5': 24, 'FIBTEM.a5': 5 };
export const NO_PATTERN_CASE = {
  weightKg: 82,
  'EXTEM.ct': 62,
  'EXTEM.cft': 90,
  'EXTEM.mcf': 61,
  'EXTEM.ml': 4,
};

async function saveMainCase(app: PreviewApp) {
  await app.interpretValues(MAIN_CASE);
  await app.pressButton(app.t('results.save'));
}

export const RESULTS_STATES: ScreenState[] = [
  { name: 'results-findings', query: 'seed=draft', open: (app) => app.interpretValues() },
  { name: 'results-no-pattern', open: (app) => app.interpretValues(NO_PATTERN_CASE) },
  {
    name: 'results-calculator',
    async open(app) {
      await app.interpretValues(NO_PATTERN_CASE);
      await app.pressButton(app.t('dose.calculator'));
    },
  },
  { name: 'results-out-of-range', open: (app) => app.interpretValues({ 'INTEM.ct': 400, 'HEPTEM.ct': 390 }) },
  { name: 'results-not-assessable', open: (app) => app.interpretValues({ 'EXTEM.ct': 70, 'EXTEM.a5': 22 }) },
  { name: 'results-enter-weight', open: (app) => app.interpretValues({ 'FIBTEM.a5': 5 }) },
  {
    name: 'results-platelets',
    open: (app) => app.interpretValues({ weightKg: 70, 'EXTEM.a5': 17, 'FIBTEM.a5': 10 }),
  },
  {
    name: 'results-child-fibrinogen',
    async open(app) {
      await app.selectOption(app.t('clinical.context.pediatric'));
      await app.interpretValues({ weightKg: 3, 'FIBTEM.a5': 4 });
    },
  },
  {
    name: 'results-child-platelets',
    open: (app) => app.interpretValues({ weightKg: 12, 'EXTEM.a5': 25, 'FIBTEM.a5': 12 }),
  },
  { name: 'results-saved', open: saveMainCase },
  { name: 'results-could-not-save', query: 'fail=setItem&key=record', open: saveMainCase },
  {
    name: 'results-reopened',
    query: 'seed=history',
    async open(app) {
      await app.openTab('History');
      await app.page.getByTestId('history-record').nth(2).click();
      await app.waitForText(app.t('results.recordCaveat'));
    },
  },
  {
    name: 'results-aged',
    query: 'seed=staleDraft',
    async open(app) {
      await app.pressButton(app.t('entry.patientCheck.edit'));
      await app.interpretValues();
    },
  },
  { name: 'results-comparison', query: 'seed=repeatTest', open: (app) => app.interpretValues() },
];
