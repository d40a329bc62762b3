const NARROW = /[.,'’\s]/g;
const WIDE = /[%MW]/g;

// About how wide Inter sets a figure, in font sizes, erring on the wide side.
export function ems(text) {
  const count = pattern => text.match(pattern)?.length ?? 0;
  return text.length * 0.66 - count(NARROW) * 0.37 + count(WIDE) * 0.36;
}

export const unbroken = text => text.replace(/ /g, '\u00a0');
