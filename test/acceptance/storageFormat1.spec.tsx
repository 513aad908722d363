import { screen } from '@testing-library/react-native';
import { FakeAsyncStorage } from '../fakes/FakeAsyncStorage';
import format1Dump from '../fixtures/storage-format-1.json';
import { launchApp, openTab } from '../support/appDriver';
import { listRowLabels, openRecord } from '../support/historyDriver';

const EDITED_SET_LABEL = '🩸 Bed "7" l\'aile \\ %{dose} <b>';

// Ten minutes after the dump's draft was typed. The dump's language is French.
beforeEach(() => jest.setSystemTime(new Date('2027-01-10T03:31:00Z')));

function launchOnDump() {
  return launchApp({ storage: new FakeAsyncStorage({ entries: format1Dump }) });
}

test('storage format 1: History lists every record', async () => {
  await launchOnDump();
  await openTab('Historique');
  expect(listRowLabels()).toEqual([
    'Test sans libellé',
    EDITED_SET_LABEL,
    'Réa néonatale',
    'UCI pediátrica',
    'Theatre 4',
    'Theatre 4',
  ]);
});

test.each([
  ['Theatre 4', '2 unités'],
  ['UCI pediátrica', '890 mg'],
  ['Réa néonatale', '32 mL'],
  [EDITED_SET_LABEL, '3,0 g'],
  ['Test sans libellé', 'Poids non saisi'],
])('storage format 1: the record %s reopens with the dose "%s"', async (label, expectedDose) => {
  await launchOnDump();
  await openTab('Historique');
  await openRecord(label);
  expect(screen.getByText(expectedDose)).toBeOnTheScreen();
});

test('storage format 1: the preferences and the protocol apply', async () => {
  await launchOnDump();
  await openTab('Réglages');
  expect(screen.getByRole('radio', { name: 'Sombre' })).toBeChecked();
  expect(screen.getByText('Obstétrique')).toBeOnTheScreen();
  expect(screen.getByText('160 · 10 mm')).toBeOnTheScreen();
});

test('storage format 1: the draft is restored', async () => {
  await launchOnDump();
  expect(screen.getByText(/^Trauma · 70,5 kg/)).toBeOnTheScreen();
});

test('storage format 1: reading changes nothing in storage', async () => {
  const { storage } = await launchOnDump();
  await openTab('Historique');
  await openRecord('Theatre 4');
  expect(storage.dump()).toEqual(format1Dump);
});
