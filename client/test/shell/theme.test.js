import {PALETTES, TONES} from '../../src/constants/theme';

const WCAG_AA = 4.5;

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(PALETTES))(
  '%s text is readable on its grounds',
  (scheme, colors) => {
    const inks = [
      'ink',
      'danger',
      ...Object.values(TONES).map(tone => tone.text),
    ];
    const pairs = [
      ...inks.flatMap(ink =>
        ['page', 'card', 'field'].map(ground => [colors[ink], colors[ground]]),
      ),
      ...Object.values(TONES).map(({text, ground}) => [
        colors[text],
        colors[ground],
      ]),
      ...Object.values(colors.solid).map(ground => [colors.onSolid, ground]),
      [colors.ink, colors.thumb],
    ];
    expect(pairs.filter(pair => contrast(pair) < WCAG_AA)).toEqual([]);
  },
);
