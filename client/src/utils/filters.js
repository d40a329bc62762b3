import {ROLES} from '../../../common/roles.js';

export const activeFilters = filters =>
  Object.entries(filters).filter(([, keys]) => keys.length > 0);

// Empty lists are dropped, so that equal filters make equal query keys.
export const withFilter = (filters, dimension, keys) =>
  Object.fromEntries(activeFilters({...filters, [dimension]: keys}));

export const isFixed = (filters, dimension) => filters[dimension]?.length === 1;

// A rep's sales are all their own, so nothing is gained by splitting them by rep.
export const isWorthSplitting = (user, dimension) =>
  dimension !== 'rep' || ROLES[user.role].sees !== 'own';
