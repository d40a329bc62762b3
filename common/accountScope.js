import {assignedRepCodes, can, seesAllReps} from './roles.js';

const NAMED_REPS = 4;

function listOf(names) {
  const shown =
    names.length > NAMED_REPS + 1
      ? [...names.slice(0, NAMED_REPS), `${names.length - NAMED_REPS} others`]
      : names;
  return shown.length > 1
    ? `${shown.slice(0, -1).join(', ')} and ${shown[shown.length - 1]}`
    : shown[0];
}

// What an account can see and do, in words that follow the table of roles.
export function describeScope(user, nameOfRep = repCode => repCode) {
  const reps = assignedRepCodes(user).map(nameOfRep);
  if (!seesAllReps(user) && reps.length === 0) {
    return 'Sees nothing until a rep is assigned.';
  }
  const figures = listOf([
    'sales',
    ...(can(user, 'viewCost') ? ['profit'] : []),
    ...(can(user, 'viewTeam') ? ['goals'] : []),
  ]);
  const whose = seesAllReps(user) ? 'the whole company' : listOf(reps);
  const remarks = [
    !can(user, 'viewCost') && ', but no cost or profit',
    can(user, 'setGoals') && ', and sets those goals',
    can(user, 'administer') && ', and runs accounts and imports',
  ];
  return `Sees the ${figures} of ${whose}${remarks.filter(Boolean).join('')}.`;
}
