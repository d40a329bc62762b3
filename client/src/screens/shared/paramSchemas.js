import Joi from 'joi';
import {GAIN_LOSS_CLASSES} from '../../../../common/figures.js';
import {
  COMPARE_SUBJECTS,
  FILTER_DIMENSIONS,
} from '../../../../common/groupings.js';
import {
  filters,
  groupings,
  metric,
  oneOf,
  periodSpec,
  range,
  text,
} from '../../../../common/schemas/fields.js';
import {SORTS} from '../../../../common/sorting.js';
import {LINES} from '../../constants/strings/reports';
import {BASELINES} from '../../utils/comparePeriods';

// A misspelt filter is refused: dropping it would show the wrong figures.
const anyFilters = filters.prefs({stripUnknown: false}).default({});
const anyMetric = metric.default('netSales');
const anyPeriod = periodSpec.default({preset: 'yearToDate'});

export const overviewParams = Joi.object({
  periodSpec: anyPeriod,
  filters: anyFilters,
  top: Joi.string()
    .valid(...FILTER_DIMENSIONS)
    .default('customer'),
});

export const reportParams = Joi.object({
  metric: anyMetric,
  groupings: groupings.default(['customer']),
  periodSpec: anyPeriod,
  filters: anyFilters,
  sort: Joi.string().valid(...SORTS),
  title: text,
});

export const linesParams = range
  .keys({
    metric: anyMetric,
    filters: anyFilters,
    pair: oneOf(LINES.sides),
    a: range,
    b: range,
  })
  .and('pair', 'a', 'b');

export const compareParams = Joi.object({
  subject: oneOf(COMPARE_SUBJECTS).default('customers'),
  a: Joi.alternatives(
    periodSpec,
    Joi.object({preset: oneOf(BASELINES).required()}),
  ).default({preset: 'yearEarlier'}),
  b: periodSpec.default({preset: 'last12Months'}),
  filters: anyFilters,
  section: oneOf(GAIN_LOSS_CLASSES),
});
