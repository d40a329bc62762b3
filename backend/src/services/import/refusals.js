import {IMPORT_CHOICES} from '../../../../common/importChoices.js';
import {UserError} from '../../errors.js';

export const PROBLEMS_LISTED = 50;
const VALUE_SHOWN = 60;

export const refusal = (message, details) =>
  new UserError(message, {code: 'import_refused', ...details});

// The command line and the screen each say in their own way how to answer.
export const question = (choice, message) =>
  refusal(message, {question: {choice, ...IMPORT_CHOICES[choice]}});

export const shortened = text =>
  text.length > VALUE_SHOWN ? `${text.slice(0, VALUE_SHOWN)}…` : text;

export const quoted = text => JSON.stringify(shortened(text));

export const counted = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

// Each problem is {row, column, value, reason}.
export const badRows = (problems, problemCount, advice = '') =>
  refusal(
    `Nothing was imported: the file has ${counted(problemCount, 'problem')}. ${advice}`.trim(),
    {problems, problemCount},
  );

// What is wrong with one cell, as a reason that follows its value.
export class BadValue {
  constructor(reason) {
    this.reason = reason;
  }
}
