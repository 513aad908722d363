import type { ScreenState } from '../PreviewApp';

export const ENTRY_STATES: ScreenState[] = [
  { name: 'disclaimer-first-launch', keepsDisclaimer: true },
  { name: 'disclaimer-changed', query: 'seed=changedDisclaimer', keepsDisclaimer: true },
  { name: 'new-empty' },
  {
    name: 'new-out-of-range',
    async open(app) {
      await app.selectOption(app.t('clinical.context.trauma'));
      await app.typeValues({
        'EXTEM.ct': 96,
        'EXTEM.cft': 232,
        'EXTEM.a5': 24,
        'EXTEM.a10': 33,
        'EXTEM.mcf': 44,
      });
      await app.typeValues({ 'EXTEM.ml': 38, label: 'Theatre 4', weightKg: 70 });
    },
  },
  {
    name: 'new-typing-estimated-curve',
    async open(app) {
      await app.typeValues({ 'EXTEM.ct': 96, 'EXTEM.a5': 24 });
      await app.page.getByTestId('channel-header-EXTEM').click();
      await app.typeValues({ 'FIBTEM.ct': 104, 'FIBTEM.a5': 5, 'FIBTEM.a10': '' });
      await app.page.getByTestId('channel-header-APTEM').scrollIntoViewIfNeeded();
    },
  },
  { name: 'new-field-error', open: (app) => app.typeValues({ 'EXTEM.ct': '1,200', 'EXTEM.a5': '120' }) },
  {
    name: 'new-probable-typo',
    open: (app) => app.typeValues({ 'EXTEM.a5': 54, 'EXTEM.mcf': 45, weightKg: 7, label: '' }),
  },
  {
    name: 'new-flat-trace',
    open: (app) => app.typeValues({ weightKg: '103.5', 'EXTEM.ct': 3600, 'EXTEM.a5': 0, 'EXTEM.ml': '17.5' }),
  },
  { name: 'new-range-sets', open: (app) => app.page.getByTestId('range-set-button').click() },
  { name: 'new-restored', query: 'seed=draft' },
  { name: 'new-undo', query: 'seed=draft', open: (app) => app.pressButton(app.t('entry.startNewCase')) },
  { name: 'new-patient-question', query: 'seed=staleDraft' },
  {
    name: 'new-repeat-test',
    query: 'seed=draft',
    async open(app) {
      await app.interpretValues();
      await app.pressButton(app.t('results.repeatTest'));
      await app.typeValues({ 'EXTEM.ct': 70, 'EXTEM.a5': 36 });
    },
  },
  { name: 'new-settings-unreadable', query: 'fail=getItem&key=protocol' },
  {
    name: 'unexpected-error',
    query: 'crash',
    expectedError: /Simulated render error/,
    open: (app) => app.openTab('Settings'),
  },
];
