import type { Locator } from 'playwright-core';
import { summarizeDurations } from '../bench/measureDuration';
import { launchChromium } from './launchChromium';
import { PreviewApp } from './PreviewApp';
import { startPreviewServer } from './previewServer';
import { MAIN_CASE } from './states/resultsStates';

const LAUNCH_COUNT = 5;
const KEYSTROKE_TEXTS = ['1', '13', '137', '13', '1', '', '4', '48', '4', '', '2', '27', '2', ''];
const SEARCH_TEXTS = ['d', 'de', 'del', 'deli', 'del', 'de', 'd', '', 'i', 'ic', 'icu', 'ic', 'i', ''];

/** Clicks `target`, or types `text` into it, and times script and layout until `readyText` is in the page. */
function timeInteraction(target: Locator, options: { text?: string; readyText?: string }): Promise<number> {
  return target.evaluate(async (element: HTMLElement, { text, readyText = '' }) => {
    const startMs = performance.now();
    if (text === undefined) {
      element.click();
    } else {
      Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(element, text);
      element.dispatchEvent(new Event('input', { bubbles: true }));
    }
    // React commits a discrete event in a microtask.
    await Promise.resolve();
    while (readyText && !document.body.textContent.includes(readyText)) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    document.body.getBoundingClientRect();
    return performance.now() - startMs;
  }, options);
}

async function timeTyping(input: Locator, texts: string[]): Promise<number[]> {
  const durationsMs = [];
  for (const text of texts) {
    durationsMs.push(await timeInteraction(input, { text }));
    await input.page().waitForTimeout(120);
  }
  return durationsMs;
}

async function timePress(app: PreviewApp, role: 'button' | 'tab', name: string | RegExp, readyText: string) {
  await app.page.waitForTimeout(300);
  return [await timeInteraction(app.page.getByRole(role, { name }).last(), { readyText })];
}

/** Each flow runs in a fresh launch and yields `[row name, durations]`. */
type Flow = (app: PreviewApp) => AsyncGenerator<[string, number[]]>;

async function* measureCase(app: PreviewApp, size: string): ReturnType<Flow> {
  yield [
    `New: keystroke, ${size}`,
    await timeTyping(app.page.getByTestId('field-EXTEM.cft'), KEYSTROKE_TEXTS),
  ];
  yield [`Interpret, ${size}`, await timePress(app, 'button', 'Interpret', 'Indicative dose')];
  yield [`Change the target, ${size}`, await timePress(app, 'button', /^Decrease/, '9\u00a0mm ×')];
  yield [`Save, ${size}`, await timePress(app, 'button', 'Save', 'Saved')];
  yield [`Open the report, ${size}`, await timePress(app, 'button', 'Report', 'As it will be shared')];
  await app.pressButton('Back');
  yield [`Show on algorithm, ${size}`, await timePress(app, 'button', 'Show on algorithm', 'Protamine')];
}

async function* measureHistory(app: PreviewApp, size: string): ReturnType<Flow> {
  yield [`Open History, ${size}`, await timePress(app, 'tab', 'History', 'Delete all')];
  await app.page.waitForTimeout(8000);
  yield [
    `History: search keystroke, ${size}`,
    await timeTyping(app.page.getByRole('searchbox'), SEARCH_TEXTS),
  ];
  const firstRow = app.page.getByTestId('history-record').first();
  yield [`Reopen a record, ${size}`, [await timeInteraction(firstRow, { readyText: 'Saved test of' })]];
}

async function* measureOtherScreens(app: PreviewApp): ReturnType<Flow> {
  yield ['Open Algorithm', await timePress(app, 'tab', 'Algorithm', 'Protamine')];
  yield ['Open Guide', await timePress(app, 'tab', 'Guide', 'Practice cases')];
  yield ['Open Settings', await timePress(app, 'tab', 'Settings', 'Dose constants')];
  await app.pressButton('Reference ranges');
  yield ['Open the range editor', await timePress(app, 'button', 'Adult ranges', 'HEPTEM')];
  const limitInput = app.page.getByTestId('limit-EXTEM.cft.high');
  yield ['Range editor: keystroke', await timeTyping(limitInput, KEYSTROKE_TEXTS)];
}

async function* measureScan(app: PreviewApp): ReturnType<Flow> {
  await app.pressButton('Scan photo');
  await app.pressButton(app.t('scan.camera.shutter'));
  const valueInput = app.page.getByTestId('scan-field-EXTEM.cft');
  yield ['Scan review: keystroke', await timeTyping(valueInput, [...KEYSTROKE_TEXTS, '90'])];
  yield ['Apply a scan', await timePress(app, 'button', /^Apply/, 'Filled from a photo')];
}

const FLOWS: { query: string; values?: Record<string, number>; measure: Flow }[] = [
  { query: '', values: MAIN_CASE, measure: (app) => measureCase(app, '3 values') },
  { query: 'seed=draft', measure: (app) => measureCase(app, '29 values') },
  { query: 'seed=history', measure: (app) => measureHistory(app, 'a few records') },
  { query: 'seed=history5000', measure: (app) => measureHistory(app, '5,000 records') },
  { query: '', measure: measureOtherScreens },
  { query: 'scan=full', measure: measureScan },
];

async function measureScreens(): Promise<void> {
  const url = await startPreviewServer({ isProduction: true });
  const browser = await launchChromium(['--js-flags=--jitless']);
  const durationsByRow = new Map<string, number[]>();
  try {
    for (const { query, values = {}, measure } of FLOWS) {
      for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex += 1) {
        const app = await PreviewApp.openState(browser, url, { name: query, query });
        await app.typeValues(values);
        for await (const [row, durationsMs] of measure(app)) {
          durationsByRow.set(row, [...(durationsByRow.get(row) ?? []), ...durationsMs]);
        }
        await app.page.close();
      }
    }
  } finally {
    await browser.close();
  }
  console.table(
    Object.fromEntries([...durationsByRow].map(([row, values]) => [row, summarizeDurations(values)])),
  );
}

void measureScreens();
