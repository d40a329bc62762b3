import {fileURLToPath} from 'node:url';
import {openSync} from 'fontkit';

const FOLDER = new URL(
  '../../../../../client/src/assets/fonts/',
  import.meta.url,
);

// Shaping whole words would take most of a long export's time. Inter's scripts
// read well letter by letter, so each letter is shaped once.
export function openTypeface(weight) {
  const font = openSync(fileURLToPath(new URL(`Inter-${weight}.ttf`, FOLDER)));
  const glyphOfLetter = new Map();

  function glyphOf(letter) {
    if (!glyphOfLetter.has(letter)) {
      const tabular = /\d/.test(letter) && font.layout(letter, ['tnum']);
      glyphOfLetter.set(
        letter,
        tabular?.glyphs?.[0] ?? font.glyphForCodePoint(letter.codePointAt(0)),
      );
    }
    return glyphOfLetter.get(letter);
  }

  function unitsOf(text) {
    let units = 0;
    for (const letter of text) {
      units += glyphOf(letter).advanceWidth;
    }
    return units;
  }

  function layout(text) {
    const glyphs = Array.from(text, glyphOf);
    return {
      glyphs,
      positions: glyphs.map(glyph => ({xAdvance: glyph.advanceWidth})),
      advanceWidth: (unitsOf(text) * 1000) / font.unitsPerEm,
    };
  }

  return {
    // What PDFKit takes as a font.
    source: Object.create(font, {layout: {value: layout}}),
    widthOf: (text, size) => (unitsOf(text) * size) / font.unitsPerEm,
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
