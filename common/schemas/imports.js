import Joi from 'joi';
import {IMPORT_CHOICES} from '../importChoices.js';
import {IMPORT_FIELDS} from '../importFields.js';
import {VALIDATION_OPTIONS, day, text} from './fields.js';

const choices = Object.entries(IMPORT_CHOICES).map(([name, {answers}]) => [
  name,
  Joi.valid(...answers.map(answer => answer.value)),
]);

// An empty header leaves its field out of the import.
const columnMap = Joi.object(
  Object.fromEntries(
    Object.keys(IMPORT_FIELDS).map(field => [field, text.allow('').max(500)]),
  ),
).messages({
  'object.unknown': `{{#child}} is not an import column. They are ${Object.keys(IMPORT_FIELDS).join(', ')}`,
});

// Unlike a report's period, this one may span any number of years.
const replacePeriod = Joi.object({
  from: day.required().label('The first day to replace'),
  to: day.required().label('The last day to replace'),
}).custom((period, helpers) =>
  period.from > period.to
    ? helpers.message('The period to replace must not end before it starts')
    : period,
);

export const importOptions = Joi.object({
  ...Object.fromEntries(choices),
  map: columnMap.default({}),
  dryRun: Joi.boolean().default(false),
  encoding: text.max(40),
  sheet: text.max(100),
  replacePeriod,
});

// A form carries the options as JSON text.
export const uploadForm = Joi.object({
  options: Joi.string().custom((json, helpers) => {
    try {
      const {value, error} = importOptions.validate(
        JSON.parse(json),
        VALIDATION_OPTIONS,
      );
      return error
        ? helpers.message('{#reason}', {reason: error.message})
        : value;
    } catch {
      return helpers.message('options must be JSON');
    }
  }),
});
