import {PLACEMENT_MONTHS} from '../../../../common/goals.js';

const counted = (count, one, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const TEAM_STRINGS = {
  title: 'Team',
  quarter: quarter => `${quarter.slice(5)} ${quarter.slice(0, 4)}`,
  chooseQuarter: 'Choose a quarter',

  previousQuarter: 'Previous quarter',
  nextQuarter: 'Next quarter',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  thisQuarter: 'This quarter',
  dayOf: ({daysElapsed, days}) => `Day ${daysElapsed} of ${days}`,
  states: {closed: 'Closed', upcoming: 'Not started'},
  show: label => `Show ${label}`,
  noReps: 'No reps to show yet.',
  noRepsHint: {
    manager: 'Ask an administrator to assign your reps to you.',
    admin: 'Reps appear once invoices are imported or accounts name them.',
  },

  teamNetSales: 'Team net sales',
  netSales: 'Net sales',
  goal: 'Goal',
  teamGoal: 'Team goal',
  pctOfGoal: '% of goal',
  ofGoal: percent => `${percent} of goal`,
  placements: 'Placements',
  lastYear: 'Last year',
  goalAndGap: (goal, gap) => `Goal ${goal} · ${gap}`,
  outOf: (count, target) => `${count} of ${target}`,
  onTrack: {running: 'On pace', closed: 'Met goal', upcoming: 'With a goal'},
  onTrackNote: 'reps with a goal',
  repsNote: 'reps',
  placementsNote: (count, target) => `${count} of ${target} where targeted`,
  provisionalNote: 'Some are provisional',
  newItemsNote: 'items new to a customer',
  targetNote: 'against the target',
  linesOf: subject => `invoice lines of ${subject}`,
  withoutRep: 'Included, invoiced without a rep',
  noRep: 'no rep',
  goalCovers: (withGoal, all) => `The goal covers ${withGoal} of ${all} reps`,

  statuses: {
    met: 'Goal met',
    ahead: 'Ahead',
    behind: 'Behind',
    missed: 'Missed',
    upcoming: 'Not started',
  },
  noGoal: 'No goal',
  gap: {
    met: amount => `Met, ${amount} over`,
    ahead: amount => `${amount} ahead`,
    behind: amount => `${amount} behind`,
    missed: amount => `${amount} short`,
  },
  aheadBy: 'Ahead of pace',
  behindBy: 'Behind pace',
  remaining: 'Remaining',
  perWeek: 'Needed a week',
  shortBy: 'Short by',
  overBy: 'Over by',
  paceMethod: ({daysElapsed, days, daysLeft}, asOf, expected) =>
    `Pace spreads the goal evenly over the quarter's ${days} calendar days. By ${asOf}, day ${daysElapsed}, ${expected} is due: the mark on the bar. ${counted(daysLeft, 'day')} to go.`,
  newestInvoice: day => `${day} (the newest invoice)`,
  earlyDays: 'This early, one invoice can change it.',
  countsOnly: (withGoal, all) =>
    `Sold by the ${withGoal} of ${all} reps with a goal`,
  thoseReps: 'those reps',
  setBy: (name, when) => `Set by ${name}, ${when}`,
  setGoal: 'Set goal',
  setGoals: 'Set goals',
  editGoal: 'Edit goal',
  editGoals: 'Edit goals',
  goalOf: name => `edit the goal of ${name}`,
  forRep: name => `for ${name}`,
  managerSetsGoals: 'Goals are set by the sales manager.',

  closedAt: (label, percent) => `${label} closed at ${percent} of goal`,
  closedWithout: label => `${label} closed without goals`,
  repsMet: (met, withGoal) =>
    `${met} of ${counted(withGoal, 'rep')} met their goal`,
  reviewClosed: 'Review its figures',
  planNext: label => `Set the goals for ${label}`,
  repsWithoutGoal: count => `${counted(count, 'rep')} without one`,

  reps: 'Reps',
  rep: 'Rep',
  sortBy: label => `Sort by ${label}`,
  tapToReverse: direction => `${direction}; tap to reverse`,
  sortTitle: 'Sort reps',
  directions: {
    figure: {descending: 'highest first', ascending: 'lowest first'},
    name: {descending: 'Z to A', ascending: 'A to Z'},
  },

  cumulative: 'Cumulative sales',
  chartRange: 'Days shown',
  soFar: 'So far',
  wholeQuarter: 'Whole quarter',
  goalLine: 'Goal line',
  through: day => `Through ${day}. Tap for another day.`,
  chartSummary:
    'Net sales added up day by day, against the goal line and last year',
  months: 'Monthly progress',
  lastYearTo: day => `Last year to ${day}`,
  sameDaysLastYear: 'Same days last year',
  reached: percent => `${percent} of goal reached`,
  placementCount: count => counted(count, 'placement'),
  history: 'Last eight quarters',
  historyCaption: 'The mark on each bar is its goal',
  ofAmount: amount => `of ${amount}`,

  placementRule: `An item that a customer had not bought in the ${PLACEMENT_MONTHS} months before.`,
  searchPlacements: 'Search customers or items',
  groupPlacements: 'Group placements',
  placementGroupings: {customer: 'By customer', item: 'By item'},
  invoiceOn: (number, day) => `Invoice ${number} · ${day}`,
  countsBecause: day => `No purchase since ${day}`,
  provisional: 'Provisional',
  provisionalBecause: 'No earlier purchase in the imported invoices',
  provisionalHint: `Provisional placements count, but lie in the first ${PLACEMENT_MONTHS} months of imported invoices, so earlier purchases are unknown.`,
  noPlacements: 'No placements in this quarter.',
  showMore: 'Show more placements',
};

export const GOAL_STRINGS = {
  title: 'Goal',
  teamTitle: 'Team goals',
  chooseRep: 'Choose a rep',
  targets: 'Targets',
  netSalesTarget: currency => `Net sales target (${currency})`,
  placementsTarget: 'Placements target (optional)',
  goalField: 'Net sales goal',
  placementsField: 'Placements',
  fieldOf: (label, name) => `${label}, ${name}`,
  readsAs: amount => `Reads as ${amount}`,
  example: amount => `For example ${amount}`,
  amountNeeded: 'Enter a target amount.',
  amountUnclear: example => `Write the amount like ${example}.`,
  amountRange: most => `The target must be above 0 and at most ${most}.`,
  countProblem: most => `Enter a whole number from 0 to ${most}.`,
  save: 'Save goal',
  saved: 'Goal saved.',
  remove: 'Delete goal',
  removed: 'Goal deleted.',
  confirmRemove: (name, quarter) => ({
    title: 'Delete this goal?',
    message: `${name} will have no goal for ${quarter}. Its earlier values stay in the history.`,
    confirmLabel: 'Delete',
    destructive: true,
  }),
  targetsText: (amount, placements) =>
    placements === null
      ? amount
      : `${amount} and ${counted(placements, 'placement')}`,
  changedMeanwhile: (name, targets) =>
    `${name} set this goal to ${targets} while you were editing. Nothing was saved; save again to replace it.`,
  deletedMeanwhile:
    'This goal was deleted while you were editing. Nothing was saved; save again to set it anew.',
  history: 'History',
  deleted: 'Deleted',
  byOn: (name, when) => `${name} · ${when}`,

  prefill: 'Start from',
  bases: {
    lastQuarterGoal: "Last quarter's goals",
    lastYearSales: "Last year's sales",
  },
  percent: 'Plus (%)',
  percentProblem: 'Enter a percentage above -100, such as 5.',
  fillIn: 'Fill in',
  filled: (count, all) =>
    count === all
      ? 'Filled in. Check the amounts, then save.'
      : `Filled in ${count} of ${counted(all, 'rep')}; the others have nothing to start from.`,
  confirmFill: count => ({
    title: `Replace ${counted(count, 'amount')}?`,
    message: 'Nothing is stored until you save.',
    confirmLabel: 'Replace',
  }),
  confirmRemoveMany: count => ({
    title: `Delete ${counted(count, 'goal')}?`,
    message: 'A goal whose amount you emptied is deleted.',
    confirmLabel: 'Delete and save',
    destructive: true,
  }),
  salesIn: label => `${label} sales`,
  goalIn: label => `${label} goal`,
  total: (count, all) => `Goals for ${count} of ${counted(all, 'rep')}`,
  saveAll: 'Save goals',
  savedAll: 'Goals saved.',
  checkFields: (name, more) =>
    `Nothing was saved. Check the fields of ${name}${more > 0 ? ` and ${more} more` : ''}.`,
};
