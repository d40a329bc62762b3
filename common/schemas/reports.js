import Joi from 'joi';
import {COMPARE_SUBJECTS, FILTER_DIMENSIONS} from '../groupings.js';
import {MAX_REPORT_ROWS} from '../limits.js';
import {SORTS} from '../sorting.js';
import {code, filters, groupings, metric, oneOf, range} from './fields.js';

// An address carries lists, filters and periods as text; a JSON body carries
// them as they are. These types take either.
const FromText = Joi.extend(
  {
    type: 'groupings',
    base: groupings,
    coerce: {
      from: 'string',
      method: text => ({value: text === '' ? [] : text.split(/, */)}),
    },
  },
  {
    type: 'filters',
    base: filters,
    messages: {'filters.json': '{{#label}} must be JSON'},
    coerce: {
      from: 'string',
      method(text, helpers) {
        try {
          return {value: JSON.parse(text || '{}')};
        } catch {
          return {errors: [helpers.error('filters.json')]};
        }
      },
    },
  },
  {
    type: 'period',
    base: range,
    messages: {'period.text': '{{#label}} must be a period, as FROM..TO'},
    coerce: {
      from: 'string',
      method(text, helpers) {
        const [from, to, ...rest] = text.split('..');
        return to && rest.length === 0
          ? {value: {from, to}}
          : {errors: [helpers.error('period.text')]};
      },
    },
  },
);

const period = FromText.period();

const figureQuery = range.keys({
  metric: metric.default('netSales'),
  filters: FromText.filters().default({}),
});

export const reportQuery = figureQuery.keys({
  groupBy: FromText.groupings().default([]),
  sort: Joi.string()
    .valid(...SORTS)
    .empty(''),
  limit: Joi.number().integer().min(1).max(MAX_REPORT_ROWS).empty(''),
});

export const linesQuery = figureQuery.keys({
  cursor: Joi.string().max(60).empty(''),
});

export const compareQuery = Joi.object({
  a: period.required(),
  b: period.required(),
  subject: oneOf(COMPARE_SUBJECTS).default('customers'),
  filters: FromText.filters().default({}),
});

export const optionsQuery = Joi.object({
  dimension: Joi.string()
    .valid(...FILTER_DIMENSIONS)
    .required(),
  q: code.allow('').default(''),
});
