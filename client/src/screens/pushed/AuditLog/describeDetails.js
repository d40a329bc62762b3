import {topicOf} from '../../../../../common/audit.js';
import {ROLES} from '../../../../../common/roles.js';
import {AUDIT} from '../../../constants/strings/accounts';

const AMOUNTS = ['total', 'removedTotal', 'netSalesTarget'];

const isBlank = value => (value ?? '').length === 0;

const labelOf = name =>
  AUDIT.details[name] ??
  name[0].toUpperCase() + name.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();

function valueText(name, value, format) {
  if (isBlank(value)) {
    return AUDIT.none;
  }
  if (typeof value === 'number') {
    return AMOUNTS.includes(name) ? format.money(value) : format.number(value);
  }
  return name === 'role' ? ROLES[value].label : [value].flat().join(', ');
}

// A goal's entry holds its targets whole, as they were before and after.
function goalDetails({before, after}) {
  if (!before || !after) {
    return before ?? after;
  }
  return Object.fromEntries(
    Object.keys(after)
      .filter(name => before[name] !== after[name])
      .map(name => [name, {from: before[name], to: after[name]}]),
  );
}

// An export's filters stand beside its other details, one for each dimension.
const exportDetails = ({filters, isRetry, ...details}) => ({
  ...details,
  ...filters,
  attempt: isRetry ? AUDIT.retry : null,
});

// Of an import's many counts, those at zero say nothing.
const importDetails = details =>
  Object.fromEntries(
    Object.entries(details).filter(([, value]) => value !== 0),
  );

const FLATTENERS = {
  import: importDetails,
  goal: goalDetails,
  export: exportDetails,
};

// An entry's details on one line. A value of {from, to} is a change.
export function describeDetails({action, details}, format) {
  return Object.entries(FLATTENERS[topicOf(action)]?.(details) ?? details)
    .filter(([, value]) => !isBlank(value))
    .map(([name, value]) => {
      const values = value.to === undefined ? [value] : [value.from, value.to];
      const texts = values.map(each => valueText(name, each, format));
      return `${labelOf(name)}: ${texts.join(' → ')}`;
    })
    .join(' · ');
}
