import { fireEvent, screen, within } from '@testing-library/react-native';
import { createRepositories } from '../../src/adapters/storage/createRepositories';
import { DEFAULT_RANGE_SETS } from '../../src/config/defaultRangeSets';
import { DEFAULT_PREFERENCES, DEFAULT_PROTOCOL } from '../../src/config/defaultSettings';
import { SOURCES } from '../../src/config/sources';
import { FINDING_CODES } from '../../src/domain/entities/finding';
import { createLocalizer } from '../../src/presentation/i18n/createLocalizer';
import { FakeAsyncStorage } from '../fakes/FakeAsyncStorage';
import { setDevice } from '../fakes/fakeDevice';
import { interpretValues, launchApp, openTab, pressButton, selectOption } from '../support/appDriver';

async function openGuidePage(name, { protocol = {}, preferences = {} } = {}) {
  const storage = new FakeAsyncStorage();
  const repositories = createRepositories(storage);
  await repositories.protocol.save({ ...DEFAULT_PROTOCOL, ...protocol });
  await repositories.preferences.save({ ...DEFAULT_PREFERENCES, ...preferences });
  const app = await launchApp({ storage });
  await openTab('Guide');
  await pressButton(name);
  return app;
}

function createProtocolWithExtemCtLimit(high) {
  const { adult } = DEFAULT_RANGE_SETS;
  const limits = { ...adult.limits, EXTEM: { ...adult.limits.EXTEM, ct: { low: 38, high } } };
  return { editedRangeSets: { adult: { ...adult, preset: 'custom', limits } } };
}

describe('patterns', () => {
  test('a pattern shows its example curves, rule, advice and pitfalls', async () => {
    await openGuidePage(/^Heparin effect/);
    expect(screen.getByRole('img', { name: /^INTEM curve: CT 620/ })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^HEPTEM curve: CT 180/ })).toBeOnTheScreen();
    expect(screen.getByText(/^INTEM CT > 240 s, and HEPTEM CT is shorter/)).toBeOnTheScreen();
    expect(screen.getByText(/^Consider protamine/)).toBeOnTheScreen();
    expect(screen.getByText('INTEM CT ÷ HEPTEM CT under 1.25')).toBeOnTheScreen();
  });

  test('a finding in Results links to its pattern', async () => {
    await launchApp();
    await interpretValues({ 'EXTEM.ml': 40 });
    await pressButton(/About this pattern/);
    expect(screen.getByText(/^The clot forms, then dissolves/)).toBeOnTheScreen();
  });

  test('the rule starts with the range set that is active in Settings', async () => {
    await openGuidePage(/^Fibrinogen deficiency/, { preferences: { activeRangeSetId: 'obstetric' } });
    expect(screen.getByText(/^FIBTEM A5 < 12 mm/)).toBeOnTheScreen();
  });

  test('reading the rule for another range set stores nothing', async () => {
    const { storage } = await openGuidePage(/^Fibrinogen deficiency/);
    const storedRows = storage.dump();
    await selectOption('Pediatric');
    expect(screen.getByText(/^FIBTEM A5 < 8 mm/)).toBeOnTheScreen();
    expect(storage.dump()).toEqual(storedRows);
  });
});

describe('the local protocol', () => {
  test('an edited range changes the rule of its pattern', async () => {
    await openGuidePage(/^Factor deficiency/, { protocol: createProtocolWithExtemCtLimit(90) });
    expect(screen.getByText(/^EXTEM CT > 90 s/)).toBeOnTheScreen();
    expect(screen.getByText('Adult ranges (edited)')).toBeOnTheScreen();
  });

  test('an edited range changes the range beside its parameter', async () => {
    await openGuidePage(/Tests and channels/, { protocol: createProtocolWithExtemCtLimit(90) });
    expect(screen.getByText('EXTEM 38–90 s')).toBeOnTheScreen();
  });

  test('an edited divisor changes the formula and the worked example', async () => {
    const doseConstants = { fibrinogenDivisor: 175, plateletMmPerUnit: 8 };
    await openGuidePage(/Fibrinogen calculation/, { protocol: { doseConstants } });
    expect(screen.getByRole('img', { name: /÷ 175$/ })).toBeOnTheScreen();
    expect(screen.getByTestId('divisor-175')).toHaveTextContent(/In use.*4\.0 g/);
    expect(screen.getAllByText('4.0 g')).toHaveLength(2);
  });

  test('an edited platelet constant changes the platelet formula', async () => {
    const doseConstants = { fibrinogenDivisor: 140, plateletMmPerUnit: 10 };
    await openGuidePage(/^Platelet deficit/, { protocol: { doseConstants } });
    expect(screen.getByText(/÷ 10 mm, rounded up$/)).toBeOnTheScreen();
  });
});

describe('the fibrinogen calculation', () => {
  beforeEach(() => openGuidePage(/Fibrinogen calculation/));

  test('compares the two published divisors', () => {
    expect(screen.getByTestId('divisor-140')).toHaveTextContent(/5\.0 g/);
    expect(screen.getByTestId('divisor-160')).toHaveTextContent(/4\.5 g/);
    expect(screen.getByText(/Dividing by 140 gives 14 % more/)).toBeOnTheScreen();
  });

  test('follows the target rise', async () => {
    await pressButton('Increase the target A5 rise');
    expect(screen.getByTestId('divisor-140')).toHaveTextContent(/^11 mm × 70 kg.*5\.5 g/);
    expect(screen.getByRole('img', { name: /^FIBTEM curve.*A5 16/ })).toBeOnTheScreen();
  });

  test('doses a typed child weight in mg', async () => {
    await fireEvent.changeText(screen.getByTestId('example-weight'), '3,5');
    expect(screen.getByText('71 mg/kg')).toBeOnTheScreen();
    expect(screen.getAllByText('250 mg')).toHaveLength(2);
  });

  test('lists example doses for children', () => {
    expect(screen.getByTestId('child-dose-3')).toHaveTextContent(/210 mg/);
  });

  test('shows an error and no dose for an impossible weight', async () => {
    await fireEvent.changeText(screen.getByTestId('example-weight'), '700');
    expect(screen.getByText(/Enter a value from 0.5 to 300/)).toBeOnTheScreen();
    expect(screen.queryByText('Indicative dose')).toBeNull();
  });
});

describe('the evidence', () => {
  beforeEach(() => openGuidePage(/Evidence and guidelines/));

  test('every source has its year and a link', () => {
    for (const { id, year } of SOURCES) {
      const card = within(screen.getByTestId(`source-${id}`));
      expect(card.getByText(String(year))).toBeOnTheScreen();
      expect(card.getByRole('button', { name: 'Open source' })).toBeOnTheScreen();
    }
  });

  test('says where the default ranges come from', async () => {
    await pressButton(/Pediatric ranges/);
    expect(screen.getByText(/^A composite, not a published table/)).toBeOnTheScreen();
  });
});

test.each(['en', 'es', 'fr'])('every page has all its text in %s at a font scale of 2', async (language) => {
  const locales = [{ languageCode: language, languageTag: language, decimalSeparator: null }];
  const { t } = createLocalizer('system', locales);
  setDevice({ locales, fontScale: 2, width: 320 });
  await launchApp();
  await openTab(t('common.tabs.Guide'));

  const patternKeys = FINDING_CODES.map((code) => `clinical.finding.${code}`);
  for (const titleKey of ['guide.tests.title', 'guide.fibrinogen.title', 'evidence.title', ...patternKeys]) {
    await pressButton(new RegExp(t(titleKey)));
    expect(screen.getByRole('heading', { name: t(titleKey) })).toBeOnTheScreen();
    expect(screen.queryAllByText(/\[missing|%\{|NaN|undefined/)).toEqual([]);
    await pressButton(t('common.back'));
  }
});
