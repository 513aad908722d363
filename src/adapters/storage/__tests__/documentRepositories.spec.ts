import { FakeAsyncStorage } from '../../../../test/fakes/FakeAsyncStorage';
import dump from '../../../../test/fixtures/storage-format-1.json';
import { createRepositories } from '../createRepositories';

function setUp(name, storedText?) {
  const key = `clotline:${name}`;
  const storage = new FakeAsyncStorage({ entries: storedText === undefined ? {} : { [key]: storedText } });
  return {
    key,
    storage,
    repository: createRepositories(storage)[name],
    document: JSON.parse(dump[key]).data,
  };
}

describe.each(['preferences', 'protocol', 'draft'])('the %s repository', (name) => {
  it('loads null when nothing is stored', async () => {
    expect(await setUp(name).repository.load()).toBeNull();
  });

  it('loads the saved document', async () => {
    const { repository, document } = setUp(name);

    await repository.save(document);

    expect(await repository.load()).toEqual(document);
  });

  it('loads null after remove', async () => {
    const { repository } = setUp(name, dump[`clotline:${name}`]);

    await repository.remove();

    expect(await repository.load()).toBeNull();
  });

  it.each([
    ['truncated JSON', '{"formatVersion":1,"da'],
    ['missing fields', '{"formatVersion":1,"data":{}}'],
    ['a newer format', dump[`clotline:${name}`].replace('"formatVersion":1', '"formatVersion":2')],
  ])('rejects load for %s', async (_description, storedText) => {
    await expect(setUp(name, storedText).repository.load()).rejects.toThrow();
  });

  it('rejects save when the write fails', async () => {
    const { storage, repository, document } = setUp(name);
    storage.failNext('setItem');

    await expect(repository.save(document)).rejects.toThrow('Injected fault');
  });
});

describe.each(['preferences', 'protocol'])('the %s repository after a failed load', (name) => {
  async function setUpFailedLoad() {
    const context = setUp(name, dump[`clotline:${name}`]);
    context.storage.failNext('getItem');
    await expect(context.repository.load()).rejects.toThrow('Injected fault');
    return context;
  }

  it('does not overwrite the stored document', async () => {
    const { storage, repository, document } = await setUpFailedLoad();

    await expect(repository.save(document)).rejects.toThrow('blocked');
    expect(storage.getCalls('setItem')).toEqual([]);
  });

  it.each(['load', 'remove'])('saves again once %s has succeeded', async (method) => {
    const { storage, repository, document } = await setUpFailedLoad();

    await repository[method]();
    await repository.save(document);

    expect(storage.getCalls('setItem')).toHaveLength(1);
  });
});

it('replaces an unreadable draft', async () => {
  const { repository, document } = setUp('draft', 'not JSON');
  await expect(repository.load()).rejects.toThrow();

  await repository.save(document);

  expect(await repository.load()).toEqual(document);
});

it.each([
  ['a divisor of 0', '"fibrinogenDivisor":160', '"fibrinogenDivisor":0'],
  ['an infinite divisor', '"fibrinogenDivisor":160', '"fibrinogenDivisor":1e999'],
  ['a low limit above its high limit', '"low":38,"high":85', '"low":86,"high":85'],
])('rejects a stored protocol with %s', async (_description, validText, invalidText) => {
  const { repository } = setUp('protocol', dump['clotline:protocol'].replace(validText, invalidText));

  await expect(repository.load()).rejects.toThrow();
});
