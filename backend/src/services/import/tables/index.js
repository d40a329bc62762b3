import {open} from 'node:fs/promises';
import {MAX_CSV_BYTES, MAX_XLSX_BYTES, inMegabytes} from '../limits.js';
import {refusal} from '../refusals.js';

const SIGNATURES = {gzip: '1f8b', zip: '504b0304', oldExcel: 'd0cf11e0'};

const OPEN_FAILURES = {
  ENOENT: 'There is no such file.',
  EACCES: 'You may not read this file.',
};

async function inspect(filePath) {
  const file = await open(filePath).catch(error => {
    throw refusal(OPEN_FAILURES[error.code] ?? error.message);
  });
  try {
    const stats = await file.stat();
    if (!stats.isFile()) {
      throw refusal('This is a folder or a pipe, not a file.');
    }
    const {buffer} = await file.read({buffer: Buffer.alloc(4)});
    const kind = Object.keys(SIGNATURES).find(name =>
      buffer.toString('hex').startsWith(SIGNATURES[name]),
    );
    return {size: stats.size, kind};
  } finally {
    await file.close();
  }
}

// The tables that a file may hold, whatever its name. Each has a `sample` of its
// first rows and `batches()` of them all, and a row is {row, cells}.
export async function openTables(filePath, given) {
  const {size, kind} = await inspect(filePath);
  if (size === 0) {
    throw refusal('The file is empty.');
  }
  if (kind === 'oldExcel') {
    throw refusal(
      'This is an .xls workbook, or one with a password. Save it as XLSX without a password, or as CSV.',
    );
  }
  const limit = kind === 'zip' ? MAX_XLSX_BYTES : MAX_CSV_BYTES;
  if (size > limit) {
    throw refusal(`The file is over ${inMegabytes(limit)}. Split it.`);
  }
  const read =
    kind === 'zip'
      ? (await import('./xlsx.js')).xlsxTables
      : (await import('./csv.js')).csvTables;
  return {size, tables: await read({filePath, isGzip: kind === 'gzip'}, given)};
}
