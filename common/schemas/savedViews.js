import Joi from 'joi';
import {
  filters,
  groupings,
  ignoring,
  metric,
  periodSpec,
  text,
} from './fields.js';

const MAX_VIEW_NAME_LENGTH = 60;

const NAME_RULE = `A name needs 1 to ${MAX_VIEW_NAME_LENGTH} characters.`;

const name = text.max(MAX_VIEW_NAME_LENGTH).messages({
  'any.required': NAME_RULE,
  'string.empty': NAME_RULE,
  'string.max': NAME_RULE,
});

export const viewName = Joi.object({name: name.required()});

const SET_BY_SERVER = ignoring('id', 'ownerId', 'createdAt', 'updatedAt');

export const newView = viewName.keys({
  ...SET_BY_SERVER,
  metric: metric.required(),
  groupings: groupings.default([]),
  periodSpec: periodSpec.required(),
  filters: filters.default({}),
});

// Takes a name alone or a whole view.
export const viewEdit = Joi.object({
  name,
  metric,
  groupings,
  periodSpec,
  filters,
  ...SET_BY_SERVER,
});
