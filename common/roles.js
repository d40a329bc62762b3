import {foldCode} from './codes.js';

// What each role may do. The routes enforce it, and the app hides the rest.
// `sees` says whose sales: the database policies apply the same rule.
export const ROLES = {
  rep: {label: 'Sales rep', sees: 'own', may: ['viewSales', 'viewTeam']},
  manager: {
    label: 'Sales manager',
    sees: 'managed',
    may: ['viewSales', 'viewCost', 'viewTeam', 'setGoals'],
  },
  analyst: {label: 'Analyst', sees: 'all', may: ['viewSales', 'viewCost']},
  admin: {
    label: 'Administrator',
    sees: 'all',
    may: ['viewSales', 'viewCost', 'viewTeam', 'administer'],
  },
};

export const can = (user, ability) => ROLES[user.role].may.includes(ability);

export const needsCode = role => role !== 'rep';

export const seesAllReps = user => ROLES[user.role].sees === 'all';

export function assignedRepCodes(user) {
  const {sees} = ROLES[user.role];
  if (sees === 'own') {
    return user.repCode ? [user.repCode] : [];
  }
  return sees === 'managed' ? user.managedRepCodes : [];
}

export const seesRep = (user, repCode) =>
  seesAllReps(user) ||
  assignedRepCodes(user).some(code => foldCode(code) === foldCode(repCode));
