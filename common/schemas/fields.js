import Joi from 'joi';
import {isDay, shiftMonths} from '../days.js';
import {FILTER_DIMENSIONS, GROUPINGS} from '../groupings.js';
import {
  MAX_CODE_LENGTH,
  MAX_FILTER_KEYS,
  MAX_GROUPINGS,
  MAX_PERIOD_YEARS,
} from '../limits.js';
import {METRICS} from '../metrics.js';
import {PRESETS} from '../periods.js';
import {isQuarter} from '../quarters.js';

export const VALIDATION_OPTIONS = {errors: {wrap: {label: false}}};

export const oneOf = table => Joi.string().valid(...Object.keys(table));

const textThat = (isRight, message) =>
  Joi.string().custom((text, helpers) =>
    isRight(text) ? text : helpers.message(`{{#label}} ${message}`),
  );

// PostgreSQL can store neither the NUL character nor half a surrogate pair.
const isStorable = value =>
  [...value].every(char => char !== '\0' && !/^[\ud800-\udfff]$/.test(char));

export const text = textThat(
  isStorable,
  'must not contain a NUL or a broken character',
).trim();

export const recordId = Joi.string().pattern(
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
);

// Fields that a call takes and drops, such as those that only the server sets,
// so that a record can be sent back as it was received.
export const ignoring = (...names) =>
  Object.fromEntries(names.map(name => [name, Joi.any().strip()]));

export const code = text.max(MAX_CODE_LENGTH);

export const email = Joi.string()
  .trim()
  .lowercase()
  .max(254)
  .email({tlds: false});

export const day = textThat(isDay, 'must be a real date, as YYYY-MM-DD');

export const quarter = textThat(isQuarter, 'must be a quarter, as YYYY-Qn');

export const metric = oneOf(METRICS);

export const groupings = Joi.array()
  .items(oneOf(GROUPINGS))
  .max(MAX_GROUPINGS)
  .unique();

export const filters = Joi.object(
  Object.fromEntries(
    FILTER_DIMENSIONS.map(dimension => [
      dimension,
      Joi.array().items(code.allow('')).max(MAX_FILTER_KEYS),
    ]),
  ),
);

function rangeProblem({from, to}) {
  if (from > to) {
    return 'from must not be after to';
  }
  if (to >= shiftMonths(from, MAX_PERIOD_YEARS * 12)) {
    return `from and to must span ${MAX_PERIOD_YEARS} years or less`;
  }
  return null;
}

function checkRange(value, helpers) {
  const problem = value.from && rangeProblem(value);
  const prefix = helpers.state.path.length > 0 ? '{{#label}}: ' : '';
  return problem ? helpers.message(prefix + problem) : value;
}

export const range = Joi.object({
  from: day.required(),
  to: day.required(),
}).custom(checkRange);

export const periodSpec = Joi.object({
  preset: oneOf(PRESETS),
  from: day,
  to: day,
})
  .xor('preset', 'from')
  .and('from', 'to')
  .custom(checkRange);
