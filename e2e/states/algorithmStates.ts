import type { StepId } from '../../src/domain/algorithm/algorithmStep';
import type { PreviewApp, ScreenState } from '../PreviewApp';

async function openAlgorithm(app: PreviewApp) {
  await app.openTab('Algorithm');
  await app.page.getByTestId('node-bleeding').waitFor();
}

async function openCasePath(app: PreviewApp, valuesByFieldKey?: Record<string, number>) {
  await app.interpretValues(valuesByFieldKey);
  await app.pressButton(app.t('results.showOnAlgorithm'));
  await app.page.getByTestId('node-bleeding').waitFor();
}

async function openStepSheet(app: PreviewApp, id: StepId) {
  // The drawing takes no pointer events; the view around it handles the tap.
  await app.page.getByTestId(`node-${id}`).click({ force: true });
  await app.page.getByRole('button', { name: app.t('common.close') }).waitFor();
}

export const ALGORITHM_STATES: ScreenState[] = [
  { name: 'algorithm-chart', open: openAlgorithm },
  {
    name: 'algorithm-zoomed',
    async open(app) {
      await openAlgorithm(app);
      await app.pressButton(app.t('common.zoom.in'));
      await app.waitForText('2×');
    },
  },
  {
    name: 'algorithm-list',
    async open(app) {
      await openAlgorithm(app);
      await app.pressButton(app.t('algorithm.showList'));
    },
  },
  {
    name: 'algorithm-sheet',
    async open(app) {
      await openAlgorithm(app);
      await openStepSheet(app, 'PLATELET_DEFICIT');
    },
  },
  {
    name: 'algorithm-preconditions-sheet',
    async open(app) {
      await openAlgorithm(app);
      await openStepSheet(app, 'preconditions');
    },
  },
  { name: 'algorithm-path', query: 'seed=draft', open: openCasePath },
  {
    name: 'algorithm-path-sheet',
    query: 'seed=draft',
    async open(app) {
      await openCasePath(app);
      await openStepSheet(app, 'FACTOR_DEFICIT');
    },
  },
  {
    name: 'algorithm-path-no-pattern',
    open: (app) => openCasePath(app, { 'EXTEM.ct': 60, 'EXTEM.cft': 170, 'EXTEM.a10': 50 }),
  },
];
