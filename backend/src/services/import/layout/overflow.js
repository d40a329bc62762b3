import {cellText} from '../cells/text.js';
import {shortened} from '../refusals.js';

// A separator outside quotation marks pushes a row's later values one column on.
// Gives a function that lists this as the row's problem, if it has it.
export function overflowFinder({table, headers, body}) {
  const width = headers.length;
  const fitting = body.filter(({cells}) => cells.length === width);
  const wider = body.filter(({cells}) => cells.length > width);
  // Where the last column may be blank, what is pushed out may be blank too.
  const blankTells =
    fitting.length >= wider.length &&
    fitting.some(({cells}) => !cellText(cells.at(-1)));
  return ({row, cells}) => {
    if (cells.length <= width || table.sheet) {
      return [];
    }
    const extra = cells.slice(width).find(cellText);
    const problem = {
      row,
      column: `after ${headers.findLast(Boolean)}`,
      value: shortened(cellText(extra)),
      reason:
        'has no header. A value before it may hold a separator outside quotation marks',
    };
    return extra || blankTells ? [problem] : [];
  };
}
