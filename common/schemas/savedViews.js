import Joi from 'joi';
import {filters, groupings, metric, periodSpec, text} from './fields.js';

export const MAX_VIEW_NAME_LENGTH = 60;

const NAME_RULE = `A name needs 1 to ${MAX_VIEW_NAME_LENGTH} characters.`;

const name = text.max(MAX_VIEW_NAME_LENGTH).messages({
  'any.required': NAME_RULE,
  'string.empty': NAME_RULE,
  'string.max': NAME_RULE,
});

export const viewName = Joi.object({name: name.required()});

export const newView = viewName.keys({
  metric: metric.required(),
  groupings: groupings.default([]),
  periodSpec: periodSpec.required(),
  filters: filters.default({}),
});

// Takes a name alone or a whole view, and ignores what only the server sets.
export const viewEdit = Joi.object({
  name,
  metric,
  groupings,
  periodSpec,
  filters,
  id: Joi.any().strip(),
  ownerId: Joi.any().strip(),
  createdAt: Joi.any().strip(),
  updatedAt: Joi.any().strip(),
});
