import {foldCode} from '../../../../common/codes.js';
import {seesRep} from '../../../../common/roles.js';
import {forbidden} from '../../errors.js';
import {codeAxis} from './axes.js';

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

function keepWanted({lines, start, end}, ids, isWantedId, kept, keptStart) {
  let keptEnd = keptStart;
  for (let at = start; at < end; at += 1) {
    const line = lines[at];
    // Written without a branch, which a mix of kept and dropped lines mispredicts.
    kept[keptEnd] = line;
    keptEnd += isWantedId[ids[line]];
  }
  return keptEnd;
}

function narrow(slices, {keepsSlice, column, isWantedId}) {
  if (keepsSlice) {
    return slices.filter(keepsSlice);
  }
  const room = slices.reduce((sum, {start, end}) => sum + end - start, 0);
  // Not zeroed, so only the part that is written costs anything.
  const kept = new Int32Array(Buffer.allocUnsafeSlow(room * 4).buffer);
  const narrowed = [];
  let start = 0;
  for (const slice of slices) {
    const {block, costs, side} = slice;
    const end = keepWanted(
      slice,
      block.columns[column],
      isWantedId,
      kept,
      start,
    );
    if (end > start) {
      narrowed.push({block, costs, side, lines: kept, start, end});
    }
    start = end;
  }
  return narrowed;
}

export const applyFilters = (slices, filters, directories) =>
  activeFilters(filters)
    .map(filter => toCondition(filter, directories))
    // Whole blocks go first, which leaves fewer lines to look at.
    .sort((a, b) => Boolean(b.keepsSlice) - Boolean(a.keepsSlice))
    .reduce(narrow, slices);
