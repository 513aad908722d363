import type { MessageKey } from '../../src/presentation/i18n/createLocalizer';
import type { PreviewApp, ScreenState } from '../PreviewApp';

async function openSettingsPage(app: PreviewApp, titleKey: MessageKey) {
  await app.openTab('Settings');
  await app.pressButton(app.t(titleKey));
}

async function typeAdultLimits(app: PreviewApp, textsByLimitKey: Record<string, string>) {
  await openSettingsPage(app, 'settings.ranges.title');
  await app.pressButton(app.t('clinical.rangeSetPhrase.adult'));
  for (const [limitKey, text] of Object.entries(textsByLimitKey)) {
    await app.page.getByTestId(`limit-${limitKey}`).fill(text);
  }
}

async function saveEditedSet(app: PreviewApp) {
  await typeAdultLimits(app, { 'FIBTEM.a5.low': '10', 'EXTEM.ct.high': '85' });
  await app.pressButton(app.t('settings.editor.save'));
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-index', open: (app) => app.openTab('Settings') },
  {
    name: 'settings-read-failed',
    query: 'fail=getItem&key=protocol',
    open: (app) => app.openTab('Settings'),
  },
  { name: 'settings-range-sets', open: (app) => openSettingsPage(app, 'settings.ranges.title') },
  {
    name: 'settings-range-error',
    open: (app) => typeAdultLimits(app, { 'EXTEM.a5.low': '', 'EXTEM.ct.low': '90' }),
  },
  { name: 'settings-range-edited', open: saveEditedSet },
  {
    name: 'settings-range-reset',
    async open(app) {
      await saveEditedSet(app);
      await app.pressButton(app.t('settings.editor.reset'));
    },
  },
  {
    name: 'settings-range-discard',
    async open(app) {
      await typeAdultLimits(app, { 'EXTEM.ct.high': '85' });
      await app.pressButton(app.t('common.back'));
    },
  },
  { name: 'settings-dose-constants', open: (app) => openSettingsPage(app, 'settings.constants.title') },
  {
    name: 'settings-dose-constants-error',
    async open(app) {
      await openSettingsPage(app, 'settings.constants.title');
      await app.page.getByTestId('constant-plateletMmPerUnit').fill('4');
      await app.page.getByTestId('constant-fibrinogenDivisor').fill('14');
    },
  },
  { name: 'settings-privacy', open: (app) => openSettingsPage(app, 'settings.privacy.title') },
  { name: 'settings-disclaimer', open: (app) => openSettingsPage(app, 'settings.disclaimer') },
];
