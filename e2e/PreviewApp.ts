import type { Browser, Page } from 'playwright-core';
import type { LanguageCode } from '../src/domain/entities/settings';
import { createLocalizer, type Localizer } from '../src/presentation/i18n/createLocalizer';

const FIRST_BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 30_000;
const LOCALES = { en: 'en-GB', es: 'es-ES', fr: 'fr-FR' };
const PHONE_VIEWPORT = { width: 390, height: 844 };

/** One screen state: how to reach it from a fresh install. */
export interface ScreenState {
  name: string;
  /** The preview's query string, without the question mark. */
  query?: string;
  keepsDisclaimer?: boolean;
  /** Console errors that the state causes on purpose. */
  expectedError?: RegExp;
  open?(app: PreviewApp): Promise<unknown>;
}

/** The dev entry in a fresh browser profile, driven as a user would. */
export class PreviewApp {
  readonly errors: string[] = [];
  readonly t: Localizer['t'];

  private constructor(
    readonly page: Page,
    language: LanguageCode,
    expectedError: RegExp | undefined,
  ) {
    this.t = createLocalizer(language, []).t;
    const recordError = (message: string) => expectedError?.test(message) || this.errors.push(message);
    page.on('pageerror', (error) => recordError(error.message));
    page.on('console', (message) => message.type() === 'error' && recordError(message.text()));
  }

  static async openState(browser: Browser, url: string, state: ScreenState, language: LanguageCode = 'en') {
    const page = await browser.newPage({
      locale: LOCALES[language],
      viewport: PHONE_VIEWPORT,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const app = new PreviewApp(page, language, state.expectedError);
    await page.goto(`${url}/?${state.query ?? ''}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await page.getByRole('heading').first().waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
    if (!state.keepsDisclaimer) await app.pressButton(app.t('common.disclaimer.accept'));
    await state.open?.(app);
    return app;
  }

  /** Presses the last match, which is the one on the top screen or sheet. */
  pressButton(name: string | RegExp) {
    return this.page.getByRole('button', { name }).last().click();
  }

  selectOption(name: string | RegExp) {
    return this.page.getByRole('radio', { name }).last().click();
  }

  openTab(name: 'Entry' | 'History' | 'Algorithm' | 'Guide' | 'Settings') {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();
  }

  waitForText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last().waitFor();
  }

  /** Types into New's fields, opening collapsed cards: `{ weightKg: 70, 'FIBTEM.a5': 5 }`. */
  async typeValues(valuesByFieldKey: Record<string, string | number>) {
    for (const [fieldKey, value] of Object.entries(valuesByFieldKey)) {
      const field = this.page.getByTestId(`field-${fieldKey}`);
      if ((await field.count()) === 0)
        await this.page.getByTestId(`channel-header-${fieldKey.split('.')[0]}`).click();
      await field.fill(String(value));
    }
  }

  async interpretValues(valuesByFieldKey: Record<string, string | number> = {}) {
    await this.typeValues(valuesByFieldKey);
    await this.page.getByTestId('interpret-button').click();
    await this.page.getByRole('heading', { name: this.t('results.title') }).waitFor();
  }

  /** Resizes the window and waits for the layouts that depend on measured sizes. */
  async resizeWindow(width: number, height = width >= 600 ? 768 : PHONE_VIEWPORT.height) {
    await this.page.setViewportSize({ width, height });
    await this.page.waitForTimeout(250);
  }
}
