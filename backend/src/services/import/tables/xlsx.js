import {readFile} from 'node:fs/promises';
import {text} from 'node:stream/consumers';
import {readXlsx, streamXlsxRows} from 'hucre/xlsx';
import yauzl from 'yauzl';
import {UserError} from '../../../errors.js';
import {MAX_UNPACKED_XLSX_BYTES, SAMPLE_ROWS, inMegabytes} from '../limits.js';
import {quoted, refusal} from '../refusals.js';

const BATCH_ROWS = 1000;
const EMPTY_PART_BYTES = 16;

const unreadable = error =>
  error instanceof UserError
    ? error
    : refusal(`The file is not a readable XLSX workbook (${error.message}).`);

// The reader holds each part to the size that it declares, unless that is 0.
async function inspectArchive(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  let unpacked = 0;
  let padsNumbers = false;
  for await (const entry of zip.eachEntry()) {
    if (
      entry.uncompressedSize === 0 &&
      entry.compressedSize > EMPTY_PART_BYTES
    ) {
      throw new Error('a part does not state its size');
    }
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_XLSX_BYTES) {
      throw refusal(
        `The workbook unpacks to over ${inMegabytes(MAX_UNPACKED_XLSX_BYTES)}. Save it as CSV, or split it.`,
      );
    }
    if (entry.fileName === 'xl/styles.xml') {
      padsNumbers = /formatCode="00+"/.test(
        await text(await zip.openReadStreamPromise(entry)),
      );
    }
  }
  return {padsNumbers};
}

// A code such as 007 may be the number 7 in the format 000. The streaming reader
// gives no formats, so each column's is taken from the first rows.
async function paddedWidths(bytes, sheet) {
  const {sheets} = await readXlsx(bytes, {
    sheets: [sheet],
    readStyles: true,
    maxRows: SAMPLE_ROWS,
  });
  const widths = [];
  for (const [place, {style}] of sheets[0].cells ?? []) {
    if (/^00+$/.test(style?.numFmt)) {
      widths[place.split(',')[1]] = style.numFmt.length;
    }
  }
  return widths;
}

async function sheetsToRead(bytes, chosen) {
  const sheets = [];
  await readXlsx(bytes, {
    sheets(sheet) {
      sheets.push(sheet);
      return false;
    },
  });
  const wanted = sheets.filter(sheet =>
    chosen ? sheet.name === chosen : !sheet.hidden && !sheet.veryHidden,
  );
  if (chosen && wanted.length === 0) {
    throw refusal(
      `The workbook has no sheet ${quoted(chosen)}. It has ${sheets.map(sheet => quoted(sheet.name)).join(', ')}.`,
    );
  }
  return wanted.map(sheet => sheet.name);
}

// Numbers stay numbers, since they have no decimal mark to settle.
function cellOf(value, width) {
  if (width && Number.isInteger(value) && value >= 0) {
    return String(value).padStart(width, '0');
  }
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? String(value);
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

async function* batchesOf(bytes, options, widths = []) {
  let batch = [];
  try {
    for await (const {index, values} of streamXlsxRows(bytes, options)) {
      batch.push({
        row: index + 1,
        cells: values.map((value, column) => cellOf(value, widths[column])),
      });
      if (batch.length === BATCH_ROWS) {
        yield batch;
        batch = [];
      }
    }
  } catch (error) {
    throw unreadable(error);
  }
  yield batch;
}

export async function xlsxTables({filePath}, given) {
  const bytes = await readFile(filePath);
  const tables = [];
  try {
    const {padsNumbers} = await inspectArchive(bytes);
    for (const sheet of await sheetsToRead(bytes, given.sheet)) {
      const start = batchesOf(bytes, {sheet, maxRows: SAMPLE_ROWS});
      const {value: sample} = await start.next();
      const widths = padsNumbers ? await paddedWidths(bytes, sheet) : [];
      tables.push({
        sheet,
        sample,
        batches: () => batchesOf(bytes, {sheet}, widths),
      });
    }
  } catch (error) {
    throw unreadable(error);
  }
  return tables;
}
