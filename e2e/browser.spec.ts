import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { after, before, describe, test } from 'node:test';
import type { Browser } from 'playwright-core';
import { LANGUAGES } from '../src/domain/entities/settings';
import { findOverflow } from './findOverflow';
import { launchChromium } from './launchChromium';
import { PreviewApp } from './PreviewApp';
import { startPreviewServer } from './previewServer';
import { SCREEN_STATES } from './states';
import { openReport } from './states/reportStates';
import { MAIN_CASE } from './states/resultsStates';

const WIDTHS = [320, 390, 1024];
/** One core stays free for the bundler. */
const PAGE_COUNT = Math.max(1, availableParallelism() - 1);
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

let url: string;
let browser: Browser;

before(async () => {
  url = await startPreviewServer({ isProduction: false });
  browser = await launchChromium();
});

after(() => browser.close());

test('the main job runs from launch to a dose of 5.0 g with no console error', async () => {
  const app = await PreviewApp.openState(browser, url, { name: 'main job' });
  await app.interpretValues(MAIN_CASE);

  const finding = app.page.getByTestId('finding-FIBRINOGEN_DEFICIT');
  assert.equal(await finding.getByRole('heading').textContent(), 'Fibrinogen deficiency');
  assert.equal(await finding.getByText('5.0 g', { exact: true }).count(), 1);
  assert.deepEqual(app.errors, []);
  await app.page.close();
});

test('the report image is at least 1,080 px wide and holds more than the visible part', async () => {
  const app = await PreviewApp.openState(browser, url, {
    name: 'report',
    query: 'seed=draft',
    open: openReport,
  });
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Save image')]);
  await download.saveAs('screenshots/report-image.png');

  const image = await readFile('screenshots/report-image.png');
  assert.ok(image.readUInt32BE(PNG_WIDTH_OFFSET) >= 1080);
  assert.ok(image.readUInt32BE(PNG_HEIGHT_OFFSET) > 2 * app.page.viewportSize().height);
  await app.page.close();
});

describe('every state has no overflow and no console error', { concurrency: PAGE_COUNT }, () => {
  for (const state of SCREEN_STATES) {
    for (const language of LANGUAGES) {
      test(`${state.name} (${language})`, async () => {
        const app = await PreviewApp.openState(browser, url, state, language);
        const problems: string[] = [];
        for (const width of WIDTHS) {
          await app.resizeWindow(width);
          problems.push(...(await findOverflow(app.page)).map((problem) => `${width} pt: ${problem}`));
        }
        await app.page.close();

        assert.deepEqual(problems, []);
        assert.deepEqual(app.errors, []);
      });
    }
  }
});
