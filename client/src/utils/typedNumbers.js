const SPACES = /[\s'’]/g;

const otherMark = mark => (mark === '.' ? ',' : '.');

// Reads numbers as a locale writes them, and refuses what could mean two things.
export function numberReader(locale) {
  const {format} = new Intl.NumberFormat(locale);
  const localDigits = [...'0123456789'].map(digit => format(Number(digit)));
  const plain = text =>
    [...text.trim()]
      .map(sign =>
        localDigits.includes(sign) ? localDigits.indexOf(sign) : sign,
      )
      .join('')
      .replace(SPACES, ' ')
      .replace(/٫/g, '.')
      .replace(/٬/g, ',');
  const localMark = plain(format(1.5))[1];

  // With both signs in it, as in 10.000,00, the last can only be the decimal mark.
  const decimalMarkOf = text =>
    text.includes('.') && text.includes(',')
      ? text.match(/([.,])[^.,]*$/)[1]
      : localMark;

  function wholeDigits(text, groupMark) {
    const digits = text.replace(/\D/g, '');
    const inThrees = new RegExp(`^[1-9]\\d{0,2}([ ${groupMark}]\\d{3})+$`);
    const isWellGrouped =
      text === digits ||
      inThrees.test(text) ||
      text === plain(format(Number(digits)));
    return isWellGrouped ? digits : null;
  }

  // Gives the number times 10 ** decimals, so cents for 2, or else NaN.
  return (typed, decimals) => {
    const [, minus, text] = plain(typed).match(/^(?:([-−])|\+)?(.*)$/);
    const mark = decimalMarkOf(text);
    const [whole, fraction = '', ...rest] = text.split(mark);
    const digits = wholeDigits(whole, otherMark(mark));
    const isClear =
      digits !== null &&
      digits + fraction !== '' &&
      rest.length === 0 &&
      /^\d*$/.test(fraction) &&
      fraction.length <= decimals;
    return isClear
      ? Number(`${minus ? '-' : ''}${digits}${fraction.padEnd(decimals, '0')}`)
      : NaN;
  };
}
