import {foldCode} from '../../../common/codes.js';
import {MAX_REPORT_ROWS} from '../../../common/limits.js';
import {directoriesOf} from './summing/directories.js';
import {activeFilters} from './summing/filtering.js';

const matching = async (tx, dimension, q) =>
  (await directoriesOf(tx, [dimension]))[dimension].matching(q);

export async function listOptions(tx, {dimension, q}) {
  const entries = await matching(tx, dimension, q);
  return {
    options: entries
      .slice(0, MAX_REPORT_ROWS)
      .map(({code, label}) => ({key: code, label})),
    truncated: entries.length > MAX_REPORT_ROWS,
  };
}

export const matchingIds = async (tx, dimension, q) =>
  (await matching(tx, dimension, q)).map(entry => entry.id);

// {dimension: [label]}. A code that the caller cannot see stays as typed.
export async function filterLabels(tx, filters) {
  const active = activeFilters(filters);
  const directories = await directoriesOf(
    tx,
    active.map(([name]) => name),
  );
  return Object.fromEntries(
    active.map(([name, codes]) => {
      const {entries, indexOfKey} = directories[name];
      const labelOf = code =>
        entries[indexOfKey(foldCode(code))]?.label ?? code;
      return [name, codes.map(labelOf)];
    }),
  );
}
