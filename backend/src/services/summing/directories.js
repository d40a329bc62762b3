import {LRUCache} from 'lru-cache';
import {foldSearch} from '../../../../common/codes.js';
import {GROUPINGS} from '../../../../common/groupings.js';
import {compareLabels} from '../../../../common/sorting.js';
import {readCodes} from '../../models/codeTables.js';
import {readViewpoint} from '../../models/lineBlocks.js';

const MAX_ENTRIES = 1e6;

const memory = new LRUCache({
  maxSize: MAX_ENTRIES,
  sizeCalculation: directory => directory.entries.length + 1,
});

// A grouping's entries in label order. An entry's place in that order is its
// `index`, so sorting by label is sorting by index.
function toDirectory(rows, {none}) {
  const entries = rows
    // Spelt out, as a spread would give each entry a hidden class of its own.
    .map(({id, key, code, name, brand, unit}) => {
      const label = id === 0 ? none : (name ?? code);
      return {id, key, code, label, brand, unit};
    })
    .sort(
      (a, b) =>
        compareLabels(a.label, b.label) || compareLabels(a.code, b.code),
    );
  const highestId = rows.reduce((highest, {id}) => Math.max(highest, id), 0);
  const indexOfId = new Int32Array(highestId + 1);
  entries.forEach((entry, index) => {
    indexOfId[entry.id] = index;
  });
  let searchTexts;
  let indexOfKey;
  return {
    entries,
    indexOfId,
    withId: id => entries[indexOfId[id]],
    indexOfKey(key) {
      indexOfKey ??= new Map(entries.map((entry, index) => [entry.key, index]));
      return indexOfKey.get(key);
    },
    matching(text) {
      searchTexts ??= entries.map(({code, label}) =>
        foldSearch(`${code}\n${label}`),
      );
      const wanted = foldSearch(text);
      return entries.filter((_, index) => searchTexts[index].includes(wanted));
    },
  };
}

// The codes and names that the caller may see, by grouping. They are read as
// the caller, and reused only from the same viewpoint: same data, same reps.
export async function directoriesOf(tx, groupings, knownViewpoint) {
  const viewpoint = knownViewpoint ?? (await readViewpoint(tx));
  const directories = {};
  for (const name of groupings) {
    const key = `${name} ${viewpoint}`;
    let directory = memory.get(key);
    if (!directory) {
      const grouping = GROUPINGS[name];
      directory = toDirectory(await readCodes(tx, grouping.table), grouping);
      memory.set(key, directory);
    }
    directories[name] = directory;
  }
  return directories;
}
