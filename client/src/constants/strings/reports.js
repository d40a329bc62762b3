import {GROUPINGS} from '../../../../common/groupings.js';
import {METRICS} from '../../../../common/metrics.js';

const lower = text => text.toLowerCase();

export const counted = (format, count, {label, plural}) =>
  `${format.number(count)} ${lower(count === 1 ? label : plural)}`;

export const LINE_NOUN = {label: 'Invoice line', plural: 'Invoice lines'};
export const ROW_NOUN = {label: 'Row', plural: 'Rows'};
export const DAY_NOUN = {label: 'Day', plural: 'Days'};

const groupedBy = groupings =>
  groupings.map(name => lower(GROUPINGS[name].label)).join(' and ');

export const REPORTS = {
  tab: 'Reports',
  newReport: 'New report',

  by: groupings =>
    groupings.length > 0 ? `By ${groupedBy(groupings)}` : 'Total only',
  metric: 'Metric',
  groupings: 'Groupings',
  groupBy: 'Group by',
  thenBy: 'Then by',
  nothing: 'Nothing',
  apply: 'Apply',
  reset: 'Reset',
  onLastYear: (isUp, size) => `${isUp ? 'Up' : 'Down'} ${size} on last year`,
  sameAsLastYear: 'Same as last year',
  noneLastYear: 'None last year',
  byMonth: 'By month',
  monthsTable: 'Months as a table',
  top: count => `Top ${count}`,
  seeAll: count => `See all ${count}`,
  moreReports: 'More reports',
  metricHints: {
    netSales: 'Sales less returns',
    grossProfit: 'Net sales less cost',
    margin: 'Gross profit as a share of net sales',
    returns: 'Goods that came back',
    promotions: 'Discounts inside net sales',
  },
  beforeVisit: 'Before a visit',
  beforeVisitHint: 'See what a customer stopped buying',
  pickCustomer: 'Which customer?',
  refreshedAt: moment => `Data as of ${moment}`,
  refresh: 'Refresh',
  view: 'View',
  table: 'Table',
  chart: count => `Top ${count} chart`,
  total: 'Total',
  against: period => `Last year: ${period}`,
  sortBy: column => `Sort by ${column}`,
  sorted: (column, descending) =>
    `${column}, sorted ${descending ? 'descending' : 'ascending'}`,
  searchRows: 'Search these rows',
  cut: (shown, all) =>
    `Showing the first ${shown} of ${all}. Totals and sorting cover them all; add a filter to see the rest.`,
  showLatest: period => `Show ${period}`,
  clearFilters: 'Clear filters',
  noneOfKind: metric =>
    `Only invoices with ${lower(METRICS[metric].label)} count here.`,
  nothingYet: 'Figures appear once invoices have been imported.',
  importInvoices: 'Import invoices',
  badAddress: problem => `This address is not valid: ${problem}.`,
  openReports: 'Open Reports',
};

export const PERIODS = {
  period: 'Period',
  quick: {
    monthToDate: 'Month',
    quarterToDate: 'Quarter',
    yearToDate: 'Year',
    last12Months: '12 months',
  },
  other: 'Other',
  otherSpoken: 'Other period',
  custom: 'Custom range',
  customHint: 'Any dates, up to 5 years',
  from: 'From',
  to: 'To',
  dayPattern: 'YYYY-MM-DD',
  badDay: 'Enter a real date, as YYYY-MM-DD',
  pickFirst: 'Tap the first day, or type the dates',
  pickLast: 'Now tap the last day',
  steps: {
    '-12': 'Previous year',
    '-1': 'Previous month',
    1: 'Next month',
    12: 'Next year',
  },
};

export const FILTERS = {
  filters: 'Filters',
  myAreas: 'My areas',
  all: 'All',
  chip: (dimension, chosen) => `${GROUPINGS[dimension].label}: ${chosen}`,
  andMore: (first, more) => `${first} + ${more} more`,
};

export const EXPLORE = {
  open: title => `Explore ${title}`,
  explore: 'Explore',
  breakDown: 'Break down by',
  breakDownShort: 'Break down',
  stoppedBuying: 'What they stopped buying',
  whoStopped: 'Who stopped buying it',
  gainsAndLosses: 'Gains and losses',
};

export const LINES = {
  title: 'Invoice lines',
  sides: {
    years: {a: 'Last year', b: 'Current'},
    periods: {a: 'Period A', b: 'Period B'},
  },
  fields: {
    netAmount: 'Net amount',
    cost: 'Cost',
    grossProfit: 'Gross profit',
    promoAmount: 'Promotion',
  },
  columns: {invoice: 'Invoice', customer: 'Customer', item: 'Item', qty: 'Qty'},
  qty: (qty, unit) => `Qty ${qty} ${unit ?? ''}`.trim(),
  return: 'Return',
  promotion: 'Promotion',
  notes: {
    returns: 'Returns lower net sales, so their lines are negative.',
    margin:
      "Margin is these lines' total gross profit over their total net amount.",
  },
  shown: (shown, all) => `Showing ${shown} of ${all}`,
  loadMore: 'Load more',
};

export const INVOICE = {
  types: {sale: 'Invoice', credit: 'Credit note'},
  totals: 'Totals',
  returns: 'Returns included',
  promotions: 'Promotions included',
};

export const COMPARE = {
  tab: 'Compare',
  subject: 'Compare what',
  yearEarlier: 'A year earlier',
  periodBefore: 'The period before',
  unequal: (a, b) =>
    `The periods are unequal in length: A has ${a} and B has ${b}.`,
  change: 'Change',
  changeCaption: 'Net sales, period B against A',
  newAndLost: (gained, lost) => `${gained} new, ${lost} lost`,
  bridge: 'From A to B',
  cutAxis: amount => `The bars start at ${amount}, so that the changes show.`,
  unchanged: subjects => `${subjects} unchanged.`,
  overview: 'All',
  section: 'Section',
  showAll: count => `Show all ${count}`,
  none: {
    growing: 'Nothing grew from A to B.',
    declining: 'Nothing declined from A to B.',
    new: 'Nothing is new in period B.',
    lost: 'Nothing from period A was lost.',
  },
  seeDeclining: 'See what declined',
  cut: (shown, all) =>
    `Showing the largest ${shown} changes of ${all}. The total covers them all.`,
};
