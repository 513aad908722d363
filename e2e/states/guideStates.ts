import type { PracticeCase } from '../../src/config/practiceCases';
import { FINDING_CODES, type FindingCode } from '../../src/domain/entities/finding';
import type { MessageKey } from '../../src/presentation/i18n/createLocalizer';
import type { PreviewApp, ScreenState } from '../PreviewApp';

async function openSection(app: PreviewApp, titleKey: MessageKey) {
  await app.openTab('Guide');
  await app.pressButton(app.t(titleKey));
}

async function openPracticeCase(app: PreviewApp, caseId: PracticeCase['id'], selection: FindingCode[]) {
  await openSection(app, 'practice.title');
  await app.pressButton(app.t(`practice.case.${caseId}.title`));
  for (const code of selection) {
    await app.page.getByRole('checkbox', { name: app.t(`clinical.finding.${code}`) }).click();
  }
}

function createAnswerState(name: string, caseId: PracticeCase['id'], selection: FindingCode[]): ScreenState {
  return {
    name,
    async open(app) {
      await openPracticeCase(app, caseId, selection);
      await app.pressButton(app.t('practice.check'));
    },
  };
}

export const GUIDE_STATES: ScreenState[] = [
  { name: 'guide-index', open: (app) => app.openTab('Guide') },
  { name: 'guide-tests', open: (app) => openSection(app, 'guide.tests.title') },
  ...FINDING_CODES.map((code) => ({
    name: `guide-pattern-${code.toLowerCase().replace('_', '-')}`,
    open: (app: PreviewApp) => openSection(app, `clinical.finding.${code}`),
  })),
  { name: 'guide-fibrinogen', open: (app) => openSection(app, 'guide.fibrinogen.title') },
  {
    name: 'guide-fibrinogen-weight-error',
    async open(app) {
      await openSection(app, 'guide.fibrinogen.title');
      await app.page.getByTestId('example-weight').fill('700');
    },
  },
  { name: 'guide-sources', open: (app) => openSection(app, 'evidence.title') },
  {
    name: 'guide-defaults',
    async open(app) {
      await openSection(app, 'evidence.title');
      await app.pressButton(app.t('evidence.defaults.dosesTitle'));
      await app.pressButton(app.t('clinical.rangeSetPhrase.adult'));
    },
  },
  {
    name: 'guide-needs-connection',
    query: 'offline',
    async open(app) {
      await openSection(app, 'evidence.title');
      await app.page
        .getByRole('button', { name: app.t('evidence.link.idle') })
        .first()
        .click();
      await app.waitForText(app.t('evidence.link.offline'));
    },
  },
  { name: 'practice-list', open: (app) => openSection(app, 'practice.title') },
  { name: 'practice-question', open: (app) => openPracticeCase(app, 'aorticRepair', ['HEPARIN_EFFECT']) },
  createAnswerState('practice-answer-correct', 'toddlerSurgery', ['PLATELET_DEFICIT']),
  createAnswerState('practice-answer-partly-correct', 'fallFromHeight', [
    'HYPERFIBRINOLYSIS',
    'FIBRINOGEN_DEFICIT',
    'PLATELET_DEFICIT',
  ]),
  createAnswerState('practice-answer-incorrect', 'coronaryBypass', ['HEPARIN_EFFECT']),
];
