import { parseArgs } from 'node:util';
import type { LanguageCode } from '../src/domain/entities/settings';
import { findOverflow } from './findOverflow';
import { launchChromium } from './launchChromium';
import { PreviewApp } from './PreviewApp';
import { startPreviewServer } from './previewServer';
import { SCREEN_STATES } from './states';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string', default: 'en' },
    widths: { type: 'string', default: '390' },
    themes: { type: 'string', default: 'light,dark' },
    // Makes the window as tall as the scrolling content.
    full: { type: 'boolean', default: false },
  },
});

async function fitWindowToContent(app: PreviewApp, width: number): Promise<void> {
  const contentHeight = await app.page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && element.checkVisibility(),
    );
    return (
      window.innerHeight + Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight))
    );
  });
  await app.resizeWindow(width, contentHeight);
}

async function captureState(app: PreviewApp, fileStem: string): Promise<void> {
  for (const width of options.widths.split(',').map(Number)) {
    await app.resizeWindow(width);
    if (options.full) await fitWindowToContent(app, width);
    for (const problem of await findOverflow(app.page)) console.warn(`${fileStem} at ${width}: ${problem}`);
    for (const theme of options.themes.split(',') as ('light' | 'dark')[]) {
      await app.page.emulateMedia({ colorScheme: theme });
      await app.page.waitForTimeout(100);
      await app.page.screenshot({ path: `screenshots/${fileStem}.${width}.${theme}.png` });
    }
  }
  for (const error of app.errors) console.warn(`${fileStem}: ${error}`);
}

async function captureScreenshots(): Promise<void> {
  const url = await startPreviewServer({ isProduction: true });
  const browser = await launchChromium();
  try {
    for (const state of SCREEN_STATES.filter(({ name }) => new RegExp(options.only).test(name))) {
      for (const language of options.languages.split(',') as LanguageCode[]) {
        console.log(`${state.name}.${language}`);
        const app = await PreviewApp.openState(browser, url, state, language);
        await captureState(app, `${state.name}.${language}`);
        await app.page.close();
      }
    }
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
