import {periodDays, resolvePeriod} from '../../../../../common/periods.js';
import {EXPLORE} from '../../../constants/strings/reports';
import {useSession} from '../../../hooks/useSession';
import {isFixed} from '../../../utils/filters';

// In a shorter period, an item that was not bought is only not yet due.
const LEAST_DAYS_TO_COMPARE = 28;

// The comparison that these filters most likely raise.
export function questionAbout(filters) {
  if (isFixed(filters, 'customer')) {
    return {
      title: EXPLORE.stoppedBuying,
      params: {filters, subject: 'items', section: 'lost'},
    };
  }
  return isFixed(filters, 'item') || isFixed(filters, 'brand')
    ? {
        title: EXPLORE.whoStopped,
        params: {filters, subject: 'customers', section: 'lost'},
      }
    : {title: EXPLORE.gainsAndLosses, params: {filters, subject: 'customers'}};
}

// A scope is {metric, periodSpec, filters}, and a `baseline` too when it comes
// from a comparison: that one's period A.
export function useQuestion({periodSpec, filters, baseline}) {
  const {title, params} = questionAbout(filters);
  const days = periodDays(resolvePeriod(periodSpec, useSession()));
  const b =
    baseline || days >= LEAST_DAYS_TO_COMPARE
      ? periodSpec
      : {preset: 'last12Months'};
  return {title, params: {...params, a: baseline, b}};
}
