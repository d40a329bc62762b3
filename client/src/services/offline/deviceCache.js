import {dehydrate, hydrate} from '@tanstack/react-query';
import {removeDownloads} from '../files/files';
import {cacheStorage} from '../storage/cacheStorage';

const LAST_ACTIVE = 'lastActive';

const RESULTS = ['report', 'compare'];
// What the app needs to start, and to lead to a cached result.
const BASICS = ['me', 'savedViews'];

// The Reports tab asks for several small results at once. On a shelf of their
// own, they never push out the reports that the user opened.
const SHELF_SIZES = {results: 20, overview: 20, basics: BASICS.length};

function shelfOf({queryKey: [resource], meta}) {
  if (RESULTS.includes(resource)) {
    return meta?.overview ? 'overview' : 'results';
  }
  return BASICS.includes(resource) ? 'basics' : null;
}

// Keeps answers on the device, one entry each, so that a new one never
// rewrites the others.
export function createDeviceCache(queryClient) {
  const queries = queryClient.getQueryCache();
  for (const resource of [...RESULTS, ...BASICS]) {
    queryClient.setQueryDefaults([resource], {gcTime: Infinity});
  }

  // In turn, so that no write lands after a wipe. The app works without storage.
  let turns = Promise.resolve();
  function inTurn(step) {
    turns = turns.then(step).catch(() => null);
    return turns;
  }

  const newestFirst = shelf =>
    queries
      .findAll({predicate: query => shelfOf(query) === shelf})
      .filter(({state}) => state.data !== undefined)
      .reverse()
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  async function trim(shelf) {
    for (const query of newestFirst(shelf).slice(SHELF_SIZES[shelf])) {
      await cacheStorage.remove(query.queryHash);
      if (query.getObserversCount() === 0) {
        queries.remove(query);
      }
    }
  }

  // A browser gives a tab only a few megabytes, so older results make room.
  async function write(key, text, spare) {
    try {
      await cacheStorage.write(key, text);
    } catch (error) {
      if (spare.length === 0) {
        throw error;
      }
      await cacheStorage.remove(spare.at(-1).queryHash);
      await write(key, text, spare.slice(0, -1));
    }
  }

  async function keep(query) {
    const entry = dehydrate(queryClient, {
      shouldDehydrateQuery: each => each === query && each.state.data,
      shouldDehydrateMutation: () => false,
    });
    if (entry.queries.length > 0) {
      await trim(shelfOf(query));
      await write(
        query.queryHash,
        JSON.stringify(entry),
        newestFirst('results'),
      );
    }
  }

  async function restore() {
    const keys = await cacheStorage.keys();
    await Promise.allSettled(
      keys
        .filter(key => key !== LAST_ACTIVE)
        .map(async key =>
          hydrate(queryClient, JSON.parse(await cacheStorage.read(key))),
        ),
    );
    await queryClient.invalidateQueries({refetchType: 'none'});
  }

  async function wipe() {
    await Promise.all((await cacheStorage.keys()).map(cacheStorage.remove));
    await removeDownloads();
  }

  return {
    keep: query => shelfOf(query) && inTurn(() => keep(query)),
    drop: query => inTurn(() => cacheStorage.remove(query.queryHash)),
    restore: () => inTurn(restore),
    wipe: () => inTurn(wipe),
    readLastActive: async () =>
      Number(await inTurn(() => cacheStorage.read(LAST_ACTIVE))),
    writeLastActive: time =>
      inTurn(() => write(LAST_ACTIVE, String(time), newestFirst('results'))),
  };
}
