// Breaks between words, and inside a word only when it fills a line by itself.
export function wrap(text, width, measure) {
  if (measure(text) <= width) {
    return [text];
  }
  const lines = [''];
  for (const word of text.split(/(?<= )/)) {
    for (const piece of measure(word.trimEnd()) > width ? word : [word]) {
      if (lines.at(-1) && measure((lines.at(-1) + piece).trimEnd()) > width) {
        lines.push('');
      }
      lines[lines.length - 1] += piece;
    }
  }
  return lines.map(line => line.trimEnd());
}

export const sum = numbers => numbers.reduce((total, each) => total + each, 0);

// Figures keep the width they need. Text columns share the rest: the narrow
// ones take their need, and the wide ones split what is left and wrap.
export function shareWidth(needs, isText, available) {
  const textColumns = [...needs.keys()]
    .filter(isText)
    .sort((a, b) => needs[a] - needs[b]);
  const widths = [...needs];
  let left = available - sum(needs.filter((_, index) => !isText(index)));
  textColumns.forEach((index, done) => {
    widths[index] = Math.min(needs[index], left / (textColumns.length - done));
    left -= widths[index];
  });
  return widths.map(width => width + left / widths.length);
}

// Splits blocks that each have a `height` into pages. Every page starts with
// `repeated`, which on the first stands after `opening`.
export function paginate({opening, repeated, blocks}, pageHeight) {
  const pages = [[]];
  let used = 0;
  const place = block => {
    pages.at(-1).push(block);
    used += block.height;
  };
  const turnUnlessRoomFor = (height, heading = []) => {
    if (used + height > pageHeight) {
      pages.push([]);
      used = 0;
      heading.forEach(place);
    }
  };
  for (const block of [...opening, repeated]) {
    turnUnlessRoomFor(block.height);
    place(block);
  }
  for (const block of blocks) {
    turnUnlessRoomFor(block.height, [repeated]);
    place(block);
  }
  return pages;
}
