import type { PreviewApp, ScreenState } from '../PreviewApp';

const SWIPE_DISTANCE = 140;

async function openList(app: PreviewApp) {
  await app.openTab('History');
  await app.page.getByTestId('history-record').first().waitFor();
}

async function searchLabel(app: PreviewApp, query: string) {
  await openList(app);
  await app.page.getByRole('searchbox').fill(query);
}

async function swipeSecondRow(app: PreviewApp) {
  await openList(app);
  const { x, y, width, height } = await app.page.getByTestId('history-record').nth(1).boundingBox();
  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 10 });
  await app.page.mouse.up();
}

async function deleteSecondRow(app: PreviewApp) {
  await swipeSecondRow(app);
  await app.page.getByRole('button', { name: app.t('history.delete'), exact: true }).click();
}

export const HISTORY_STATES: ScreenState[] = [
  { name: 'history-loading', query: 'hang=getAllKeys', open: (app) => app.openTab('History') },
  { name: 'history-empty', open: (app) => app.openTab('History') },
  { name: 'history-list', query: 'seed=history', open: openList },
  { name: 'history-search', query: 'seed=history', open: (app) => searchLabel(app, 'rea ped') },
  {
    name: 'history-5000-records',
    query: 'seed=history5000',
    async open(app) {
      await searchLabel(app, 'delivery 713');
      await app.waitForText(app.t('history.matchCount', { count: 1 }));
    },
  },
  { name: 'history-no-match', query: 'seed=history', open: (app) => searchLabel(app, 'Ward 9') },
  { name: 'history-swiped-row', query: 'seed=history', open: swipeSecondRow },
  { name: 'history-undo', query: 'seed=history', open: deleteSecondRow },
  { name: 'history-delete-failed', query: 'seed=history&fail=removeItem&key=record', open: deleteSecondRow },
  {
    name: 'history-delete-all',
    query: 'seed=history',
    async open(app) {
      await openList(app);
      await app.pressButton(app.t('history.deleteAll'));
    },
  },
  { name: 'history-unreadable-record', query: 'seed=history,unreadableRecord', open: openList },
  { name: 'history-load-failed', query: 'fail=getAllKeys', open: (app) => app.openTab('History') },
];
