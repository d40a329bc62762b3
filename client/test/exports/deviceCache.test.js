import {QueryClient} from '@tanstack/react-query';
import {createDeviceCache} from '../../src/services/offline/deviceCache';
import {watchAnswers} from '../../src/services/offline/watchAnswers';
import {cacheStorage} from '../../src/services/storage/cacheStorage';

const numbers = (from, to) =>
  Array.from({length: to - from + 1}, (_, index) => from + index);

let client, deviceCache;
beforeEach(async () => {
  client = new QueryClient();
  deviceCache = createDeviceCache(client);
  watchAnswers(client, deviceCache);
  await deviceCache.wipe();
});
afterEach(() => jest.restoreAllMocks());

async function ask(resource, ids, options) {
  for (const id of ids) {
    await client.fetchQuery({
      queryKey: [resource, id],
      queryFn: () => ({id}),
      ...options,
    });
  }
}

// The ids that a restarted app finds.
async function afterRestart() {
  await deviceCache.readLastActive();
  const next = new QueryClient();
  await createDeviceCache(next).restore();
  return next
    .getQueriesData({})
    .map(([, {id}]) => id)
    .sort((a, b) => a - b);
}

test('the last 20 results are kept, reports and comparisons alike', async () => {
  await ask('report', numbers(1, 15));
  await ask('compare', numbers(16, 23));
  await ask('options', [99]);
  expect(await afterRestart()).toEqual(numbers(4, 23));
});

test("the Reports tab's own results push out none of them", async () => {
  await ask('report', numbers(1, 20));
  await ask('report', numbers(21, 24), {meta: {overview: true}});
  expect(await afterRestart()).toEqual(numbers(1, 24));
});

test('when the storage is full, the oldest results make room', async () => {
  const {write} = cacheStorage;
  jest.spyOn(cacheStorage, 'write').mockImplementation(async (...entry) => {
    if ((await cacheStorage.keys()).length >= 3) {
      throw new Error('QuotaExceededError');
    }
    await write(...entry);
  });
  await ask('report', numbers(1, 5));
  expect(await afterRestart()).toEqual([3, 4, 5]);
});

test('a result that the server now refuses is dropped', async () => {
  await ask('report', [1, 2]);
  const queryFn = () => Promise.reject({kind: 'forbidden'});
  await expect(ask('report', [1], {queryFn})).rejects.toBeDefined();
  expect(await afterRestart()).toEqual([2]);
});

test('a damaged entry costs only itself', async () => {
  await cacheStorage.write('damaged', '{"queries":[');
  await ask('report', [1]);
  expect(await afterRestart()).toEqual([1]);
});
