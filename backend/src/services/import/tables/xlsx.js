import {readFile} from 'node:fs/promises';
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
async function refuseHugeContent(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  let unpacked = 0;
  for await (const {uncompressedSize, compressedSize} of zip.eachEntry()) {
    if (uncompressedSize === 0 && compressedSize > EMPTY_PART_BYTES) {
      throw new Error('a part does not state its size');
    }
    unpacked += uncompressedSize;
  }
  if (unpacked > MAX_UNPACKED_XLSX_BYTES) {
    throw refusal(
      `The workbook unpacks to over ${inMegabytes(MAX_UNPACKED_XLSX_BYTES)}. Save it as CSV, or split it.`,
    );
  }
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
function cellOf(value) {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? String(value);
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

async function* batchesOf(bytes, options) {
  let batch = [];
  try {
    for await (const {index, values} of streamXlsxRows(bytes, options)) {
      batch.push({row: index + 1, cells: values.map(cellOf)});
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
    await refuseHugeContent(bytes);
    for (const sheet of await sheetsToRead(bytes, given.sheet)) {
      const start = batchesOf(bytes, {sheet, maxRows: SAMPLE_ROWS});
      const {value: sample} = await start.next();
      tables.push({sheet, sample, batches: () => batchesOf(bytes, {sheet})});
    }
  } catch (error) {
    throw unreadable(error);
  }
  return tables;
}
