import {IconSquare, Text} from '../index';

// Not green, orange or red, which tell how a rep stands.
const ACCENTS = ['blue', 'purple', 'teal', 'indigo'];

function initialsOf(name) {
  const letters = name.split(/\s+/).map(([first]) => first);
  const ends = letters.length > 1 ? [letters[0], letters.pop()] : [...name];
  return ends.slice(0, 2).join('').toUpperCase();
}

// A rep keeps one colour on every screen, however the list is sorted.
const accentOf = code =>
  ACCENTS[
    [...code].reduce((sum, sign) => sum + sign.codePointAt(0), 0) %
      ACCENTS.length
  ];

export function Initials({rep: {name, repCode}}) {
  return (
    <IconSquare accent={accentOf(repCode)}>
      <Text variant="strong" color="onSolid" maxFontSizeMultiplier={1.2}>
        {initialsOf(name)}
      </Text>
    </IconSquare>
  );
}
