import {fileURLToPath} from 'node:url';
import {openSync} from 'fontkit';

const FOLDER = new URL(
  '../../../../../client/src/assets/fonts/',
  import.meta.url,
);

const PDF_UNITS_PER_EM = 1000;

// Shaping whole words would take most of a long export's time. Inter's scripts
// read well letter by letter, so each letter is shaped once.
export function openTypeface(weight) {
  const font = openSync(fileURLToPath(new URL(`Inter-${weight}.ttf`, FOLDER)));
  const {unitsPerEm} = font;
  const glyphOfLetter = new Map();

  // A plain copy, since fontkit works these out at each reading.
  function shape(letter) {
    const {id, codePoints, advanceWidth} = /\d/.test(letter)
      ? font.layout(letter, ['tnum']).glyphs[0]
      : font.glyphForCodePoint(letter.codePointAt(0));
    const glyph = {id, codePoints, advanceWidth};
    glyphOfLetter.set(letter, glyph);
    return glyph;
  }

  const glyphOf = letter => glyphOfLetter.get(letter) ?? shape(letter);

  function widthOf(text, size) {
    let units = 0;
    for (const letter of text) {
      units += glyphOf(letter).advanceWidth;
    }
    return (units * size) / unitsPerEm;
  }

  function layout(text) {
    const glyphs = [...text].map(glyphOf);
    return {
      glyphs,
      positions: glyphs.map(glyph => ({xAdvance: glyph.advanceWidth})),
      advanceWidth: widthOf(text, PDF_UNITS_PER_EM),
    };
  }

  return {
    // What PDFKit takes as a font.
    source: Object.create(font, {layout: {value: layout}}),
    widthOf,
    has: letter => glyphOf(letter).id !== 0,
  };
}

const codeOf = letter =>
  `[U+${letter.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

// Makes text printable: a letter that the typeface lacks shows as its code.
export function createSpeller(typeface) {
  const speller = {
    hasReplaced: false,
    spell: text =>
      text
        .normalize('NFC')
        .replace(/\s+/g, ' ')
        .replace(/[^ -~]/gu, letter => {
          if (typeface.has(letter)) {
            return letter;
          }
          speller.hasReplaced = true;
          return codeOf(letter);
        }),
  };
  return speller;
}
