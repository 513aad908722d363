import { FakeAsyncStorage } from '../../../../test/fakes/FakeAsyncStorage';
import entries from '../../../../test/fixtures/storage-format-1.json';
import { createRepositories } from '../createRepositories';

function openDump() {
  return createRepositories(new FakeAsyncStorage({ entries }));
}

async function readAllRecords() {
  const { interpretations } = openDump();
  return interpretations.readBatch(await interpretations.listKeys());
}

async function findRecord(label) {
  const { records } = await readAllRecords();
  return records.find((record) => record.label === label);
}

describe('the format 1 dump', () => {
  it('opens every record with every stored field', async () => {
    const expectedRecords = Object.entries(entries)
      .filter(([key]) => key.startsWith('clotline:record:'))
      .map(([, text]) => JSON.parse(text).data)
      .reverse();

    expect(expectedRecords).toHaveLength(6);
    expect(await readAllRecords()).toMatchObject({ records: expectedRecords, unreadableCount: 0 });
  });

  it.each(['preferences', 'protocol', 'draft'])('opens the %s with every stored field', async (name) => {
    expect(await openDump()[name].load()).toMatchObject(JSON.parse(entries[`clotline:${name}`]).data);
  });

  it('keeps a child dose', async () => {
    const { doses } = await findRecord('Réa néonatale');

    expect(doses).toMatchObject({ plateletMilliliters: 32, plateletUnits: null });
  });

  it('keeps the edited ranges and dose constants that produced a dose', async () => {
    const record = await findRecord(`🩸 Bed "7" l'aile \\ %{dose} <b>`);

    expect(record).toMatchObject({
      rangeSet: { preset: 'custom', limits: { FIBTEM: { a5: { low: 10.5, high: null } } } },
      doseConstants: { fibrinogenDivisor: 160 },
      doses: { fibrinogenGrams: 3 },
    });
  });

  it('links a repeat test to the first test', async () => {
    const repeatTest = await findRecord('Theatre 4');

    const earlierTests = await openDump().interpretations.findByIds(repeatTest.earlierTestIds);

    expect(earlierTests).toMatchObject([{ createdAt: '2027-01-08T09:41:00.000Z', earlierTestIds: [] }]);
  });
});
