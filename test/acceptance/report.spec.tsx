import { screen, within } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { setDevice } from '../fakes/fakeDevice';
import { interpretValues, launchApp, pressButton, selectOption } from '../support/appDriver';

const MAIN_CASE = {
  label: 'Bed 4',
  weightKg: '70',
  'EXTEM.ct': '96',
  'EXTEM.cft': '232',
  'EXTEM.a5': '24',
  'FIBTEM.a5': '5',
};
const HIDDEN = { includeHiddenElements: true };

async function openReport(values = MAIN_CASE) {
  const { services } = await launchApp();
  await selectOption('Trauma');
  await interpretValues(values);
  await pressButton('Report');
  return services.reportSharing;
}

async function shareSummary(values) {
  const reportSharing = await openReport(values);
  await pressButton('Share as text');
  return reportSharing.shareText.mock.calls[0][0].replaceAll('\u00a0', ' ');
}

function getImageSource() {
  return screen.getByTestId('report-image', HIDDEN);
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['the label', 'Bed 4'],
  ['the context, weight and range set', 'Trauma · 70 kg · Adult ranges'],
  ['CT', '96↑'],
  ['CFT', '232↑'],
  ['the fibrinogen dose', '5.0 g'],
  ['the advice', 'Consider fibrinogen concentrate or cryoprecipitate.'],
  ['an advice variant', /replacing fibrinogen first/],
  ['the disclaimer', /not a medical device/],
])('report: the screen and the image hold %s', async (_title, expectedText) => {
  await openReport();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(within(getImageSource()).getByText(expectedText, HIDDEN)).toBeOnTheScreen();
});

test('report: draws a curve for each entered channel only', async () => {
  await openReport();
  expect(screen.getAllByTestId(/^curve-/).map((curve) => curve.props.testID)).toEqual([
    'curve-EXTEM',
    'curve-FIBTEM',
  ]);
});

test('report: holds the platelet dose with its caveat', async () => {
  await openReport({ weightKg: '70', 'EXTEM.a5': '17', 'FIBTEM.a5': '10' });
  expect(screen.getByText('3 units')).toBeOnTheScreen();
  expect(screen.getByText('Give up to 2, then repeat the test')).toBeOnTheScreen();
});

test('report: carries no dose without a finding', async () => {
  await openReport({ weightKg: '70', 'FIBTEM.ct': '60', 'FIBTEM.a5': '14' });
  expect(screen.getByText('No dose: no fibrinogen deficiency found.')).toBeOnTheScreen();
  expect(screen.queryByText('Indicative dose')).toBeNull();
});

test('report: the image is light and opaque in the dark theme', async () => {
  setDevice({ colorScheme: 'dark' });
  await openReport();
  expect(getImageSource()).toHaveStyle({ backgroundColor: '#FFFFFF' });
  expect(within(getImageSource()).getByText('Bed 4', HIDDEN)).toHaveStyle({ color: '#10233D' });
});

test.each([1, 2, 2.625, 3])(
  'report: the image is at least 1,080 px wide at a pixel ratio of %s',
  async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    await openReport();
    expect(StyleSheet.flatten(getImageSource().props.style).width * pixelRatio).toBeGreaterThanOrEqual(1080);
  },
);

test.each(['Save image', 'Share'])(
  'report: %s shares the image under a name without the label',
  async (buttonName) => {
    const reportSharing = await openReport();
    await pressButton(buttonName);
    const [{ viewRef, fileName }] = reportSharing.shareImage.mock.calls[0];
    expect(viewRef.current.props.testID).toBe('report-image');
    expect(fileName).toMatch(/^clotline-report-\d{4}-\d\d-\d\d$/);
  },
);

test('report: a failed share says so and keeps the report', async () => {
  const reportSharing = await openReport();
  reportSharing.shareImage.mockRejectedValueOnce(new Error('Capture failed'));
  await pressButton('Share');
  expect(screen.getByText(/Could not share the report/)).toBeOnTheScreen();
  expect(screen.getByText('5.0 g')).toBeOnTheScreen();
});

test('report: expired images are deleted at launch', async () => {
  const { services } = await launchApp();
  expect(services.reportSharing.deleteExpiredImages).toHaveBeenCalledTimes(1);
});

test('report: the text summary is a complete handover', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 9, 41));
  expect(await shareSummary(MAIN_CASE)).toBe(`Thromboelastometry report
Bed 4 · 10 Jan 2027, 09:41
Trauma · 70 kg · Adult ranges

2 findings, in treatment order

1. Fibrinogen deficiency (Marked): FIBTEM A5 5 mm < 9
Consider fibrinogen concentrate or cryoprecipitate.
Indicative dose: 5.0 g (10 mm × 70 kg ÷ 140 = 5.0 g)
Expected FIBTEM A5 afterwards: 15 mm.
Or about 25 units of cryoprecipitate; content varies by country.
Platelet deficit or dysfunction: May also be present, masked by low fibrinogen; repeat the test after treatment.

2. Factor deficiency (Mild): EXTEM CT 96 s > 79
Consider replacing fibrinogen first, then repeat the test: low fibrinogen also prolongs CT.

EXTEM: CT 96 s ↑ · CFT 232 s ↑ · A5 24 mm ↓
FIBTEM: A5 5 mm ↓

Never wait for this test to give tranexamic acid (within 3 h).
Not assessable: Hyperfibrinolysis, Heparin effect, Hypercoagulability
Treat only if the patient is bleeding. Repeat the test 10–15 min after treatment.

Clotline · Educational aid, not a medical device. Verify with local protocol.`);
});

test.each(['🩸 "Bed" 4', 'bed %{count} {{date}}', '<b>Bed</b> $& 4'])(
  'report: the label %s stays text in the report and the summary',
  async (label) => {
    expect(await shareSummary({ ...MAIN_CASE, label })).toContain(`\n${label} · `);
    expect(screen.getByText(label)).toBeOnTheScreen();
  },
);
