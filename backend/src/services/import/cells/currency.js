import {BadValue} from '../refusals.js';

const CODES = new Set(Intl.supportedValuesOf('currency'));

const bare = sign => sign.replace(/[.\s]/g, '').toUpperCase();

// Knows the company's currency by its code, signs and name: USD, $, US$, US Dollar.
export function companyCurrency(code) {
  const sign = (locale, currencyDisplay) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: code,
      currencyDisplay,
    })
      .formatToParts(1)
      .find(part => part.type === 'currency').value;
  const narrow = sign('en', 'narrowSymbol');
  const name = new Intl.DisplayNames('en', {type: 'currency'}).of(code);
  const own = new Set(
    [
      code,
      name,
      narrow,
      sign('en', 'symbol'),
      code.slice(0, 2) + narrow,
      code + narrow,
    ].map(bare),
  );
  const foreign = `is not in the company's currency, ${code} (COMPANY_CURRENCY)`;
  return {
    code,
    // `otherwise` is the reason for text that is no currency at all.
    check(text, otherwise = foreign) {
      if (!own.has(bare(text))) {
        throw new BadValue(
          CODES.has(bare(text)) || /\p{Sc}/u.test(text) ? foreign : otherwise,
        );
      }
    },
  };
}
