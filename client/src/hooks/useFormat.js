import {dateFormats} from '../utils/formatDates';
import {numberFormats} from '../utils/formatNumbers';
import {useSession} from './useSession';

// Intl formatters are slow to make, and every table row asks for them.
const formatsByCompany = new Map();

export function useFormat() {
  const {currency, timeZone} = useSession().company;
  const key = `${currency} ${timeZone}`;
  if (!formatsByCompany.has(key)) {
    formatsByCompany.set(key, {
      ...numberFormats(currency),
      ...dateFormats(timeZone),
    });
  }
  return formatsByCompany.get(key);
}
