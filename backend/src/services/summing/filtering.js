import {foldCode} from '../../../../common/codes.js';
import {seesRep} from '../../../../common/roles.js';
import {forbidden} from '../../errors.js';
import {codeAxis} from './axes.js';
import {narrowSlice} from './narrowing.js';

// These rule out whole blocks, the last of them most cheaply, so they go first.
const FIRST_FILTERS = ['customer', 'area', 'rep'];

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

const narrow = (slices, {keepsSlice, column, isWantedId}) =>
  keepsSlice
    ? slices.filter(keepsSlice)
    : slices
        .map(slice => narrowSlice(slice, column, isWantedId))
        .filter(Boolean);

export const applyFilters = (slices, filters, directories) =>
  activeFilters(filters)
    .sort(([a], [b]) => FIRST_FILTERS.indexOf(b) - FIRST_FILTERS.indexOf(a))
    .map(filter => toCondition(filter, directories))
    .reduce(narrow, slices);
