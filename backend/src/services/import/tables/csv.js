import {Readable} from 'node:stream';
import Papa from 'papaparse';
import {MAX_ROW_LENGTH, SAMPLE_ROWS} from '../limits.js';
import {refusal} from '../refusals.js';
import {recogniseEncoding, textOf} from './text.js';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 200000;

async function startOf(texts) {
  let start = '';
  for await (const text of texts) {
    start += text;
    if (start.length > SAMPLE_CHARACTERS) {
      break;
    }
  }
  return start;
}

const brokenQuote = row =>
  refusal(
    `Row ${row} has a quotation mark that is not closed, or not doubled inside a quoted value.`,
  );

const endlessRow = row =>
  refusal(
    `Row ${row} is over ${MAX_ROW_LENGTH.toLocaleString('en')} characters long. A quotation mark there may not be closed.`,
  );

function parseInBatches(texts, dialect) {
  const input = Readable.from(texts, {highWaterMark: 1});
  const batches = new Readable({
    objectMode: true,
    highWaterMark: 2,
    read: () => input.resume(),
    destroy(error, done) {
      input.destroy();
      done(error);
    },
  });
  let length = 0;
  let rowCount = 0;
  input.on('data', text => {
    length += text.length;
  });
  Papa.parse(input, {
    ...dialect,
    chunk({data, errors, meta}) {
      // An error past the whole rows is in one that the next chunk completes.
      const broken = errors.find(error => error.row < data.length);
      if (broken) {
        throw brokenQuote(rowCount + broken.row + 1);
      }
      const rows = data.map(cells => ({row: (rowCount += 1), cells}));
      if (length - meta.cursor > MAX_ROW_LENGTH) {
        throw endlessRow(rowCount + 1);
      }
      if (!batches.push(rows)) {
        input.pause();
      }
    },
    complete: () => batches.push(null),
    error: error => batches.destroy(error),
  });
  return batches;
}

// The file as each separator would read it.
export async function csvTables(source, given) {
  const encoding = given.encoding ?? (await recogniseEncoding(source));
  const start = await startOf(textOf(source, encoding));
  // Cells are trimmed, so "\n" also serves files with "\r\n", or with both.
  const newline = Papa.parse(start, {preview: 1}).meta.linebreak.at(-1);
  // The parser sees a quotation mark only right after the separator.
  const spaced = SEPARATORS.filter(
    sign => start.includes(`${sign} "`) && !start.includes(`${sign}"`),
  ).map(sign => `${sign} `);
  return [...spaced, ...SEPARATORS].map(delimiter => ({
    encoding,
    sample: Papa.parse(start, {
      delimiter,
      newline,
      preview: SAMPLE_ROWS,
    }).data.map((cells, index) => ({row: index + 1, cells})),
    batches: onBytesRead =>
      parseInBatches(textOf(source, encoding, onBytesRead), {
        delimiter,
        newline,
      }),
  }));
}
