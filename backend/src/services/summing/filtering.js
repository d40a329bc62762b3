import {foldCode} from '../../../../common/codes.js';
import {seesRep} from '../../../../common/roles.js';
import {forbidden} from '../../errors.js';
import {codeAxis} from './axes.js';
import {scratchOf} from './scratch.js';

const keptScratch = scratchOf(Int32Array);

export const activeFilters = filters =>
  Object.entries(filters ?? {}).filter(([, codes]) => codes.length > 0);

// The policies would only leave such a rep out; the caller is told instead.
export function refuseOtherReps({user}, filters) {
  if (user && filters?.rep?.some(code => !seesRep(user, code))) {
    throw forbidden();
  }
}

function toCondition([name, codes], directories) {
  const {entries, ofSlice, column, indexOfId} = codeAxis(name, directories);
  const isWanted = new Uint8Array(entries.length);
  for (const code of codes) {
    const index = directories[name].indexOfKey(foldCode(code));
    if (index !== undefined) {
      isWanted[index] = 1;
    }
  }
  if (ofSlice) {
    return {keepsSlice: slice => isWanted[ofSlice(slice)] === 1};
  }
  const isWantedId = new Uint8Array(indexOfId.length);
  for (let id = 0; id < indexOfId.length; id += 1) {
    isWantedId[id] = isWanted[indexOfId[id]];
  }
  return {column, isWantedId};
}

function keepWanted({records, start, end}, ids, isWantedId) {
  const kept = keptScratch(end - start);
  let count = 0;
  for (let at = start; at < end; at += 1) {
    if (isWantedId[ids[records[at]]] === 1) {
      kept[count] = records[at];
      count += 1;
    }
  }
  return count > 0 ? kept.slice(0, count) : null;
}

function narrow(slices, {keepsSlice, column, isWantedId}) {
  if (keepsSlice) {
    return slices.filter(keepsSlice);
  }
  const narrowed = [];
  for (const slice of slices) {
    const {block, costs, side} = slice;
    const records = keepWanted(slice, block.columns[column], isWantedId);
    if (records) {
      narrowed.push({
        block,
        costs,
        side,
        records,
        start: 0,
        end: records.length,
      });
    }
  }
  return narrowed;
}

export const applyFilters = (slices, filters, directories) =>
  activeFilters(filters)
    .map(filter => toCondition(filter, directories))
    // Whole blocks go first, which leaves fewer lines to look at.
    .sort((a, b) => Boolean(b.keepsSlice) - Boolean(a.keepsSlice))
    .reduce(narrow, slices);
