import {foldCode} from '../../../../common/codes.js';
import {assignedRepCodes, can, seesRep} from '../../../../common/roles.js';
import {compareLabels} from '../../../../common/sorting.js';
import {forbidden} from '../../errors.js';
import {
  findImportedReps,
  findRepCodesOnAccounts,
} from '../../models/teamReps.js';

const notImported = code => ({id: null, repCode: code, name: code});

export const byRepKey = (records, codeOf = record => record.repCode) =>
  new Map(records.map(record => [foldCode(codeOf(record)), record]));

// The reps in the user's scope by folded code, in name order. Those whom only
// an account or one of `goals` names are there too, with a null id.
export async function readRoster(tx, goals = []) {
  if (!can(tx.user, 'viewTeam')) {
    throw forbidden();
  }
  const named = [
    ...goals.map(goal => goal.repCode),
    ...(await findRepCodesOnAccounts(tx)),
    ...assignedRepCodes(tx.user),
  ];
  const imported = (await findImportedReps(tx)).map(({id, code, name}) => ({
    id,
    repCode: code,
    name: name ?? code,
  }));
  const reps = [...byRepKey([...named.map(notImported), ...imported]).values()];
  return byRepKey(reps.sort((a, b) => compareLabels(a.name, b.name)));
}

export function requireRepInScope(user, repCode) {
  if (!seesRep(user, repCode)) {
    throw forbidden();
  }
}

export async function readRep(tx, repCode, goals) {
  const rep = (await readRoster(tx, goals)).get(foldCode(repCode));
  if (!rep) {
    throw forbidden();
  }
  return rep;
}
