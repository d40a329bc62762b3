import {createReadStream, createWriteStream, statSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {compose} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {constants, createGunzip, createGzip} from 'node:zlib';
import split from 'split2';
import {UserError} from '../../errors.js';

// A backup is gzipped JSON, one record a line: SIGNATURE, a header, pieces of
// tables, and END. Gzip's checksum covers every byte.
const SIGNATURE = '"Sales Reporting backup 1"';
const END = '"end"';
const chunkSize = 2 ** 20;

async function* asLines(records) {
  yield `${SIGNATURE}\n`;
  for await (const record of records) {
    yield `${JSON.stringify(record)}\n`;
  }
  yield `${END}\n`;
}

// The file appears whole or not at all.
export async function writeRecords(file, records) {
  const unfinished = `${file}.${process.pid}.unfinished`;
  try {
    await pipeline(
      asLines(records),
      createGzip({level: constants.Z_BEST_SPEED, chunkSize}),
      createWriteStream(unfinished, {flags: 'wx', mode: 0o600, flush: true}),
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, {force: true});
  }
}

const readLines = file =>
  compose(createReadStream(file), createGunzip({chunkSize}), split('\n'));

const unlessUnpacking = error => {
  if (!error.code?.startsWith('Z_')) {
    throw error;
  }
};

export async function startsAsBackup(file) {
  const first = await readLines(file).find(Boolean).catch(unlessUnpacking);
  return first === SIGNATURE;
}

// Reads the whole file, so that nothing is restored from one that is not whole.
export async function refuseUnlessWhole(file) {
  if (!statSync(file, {throwIfNoEntry: false})?.isFile()) {
    throw new UserError(`There is no file ${file}.`);
  }
  const last = await readLines(file)
    .reduce((_, line) => line, null)
    .catch(unlessUnpacking);
  if (last !== END || !(await startsAsBackup(file))) {
    throw new UserError(
      `${file} is damaged, cut short, or no Sales Reporting backup. Nothing was restored.`,
    );
  }
}

export async function* readRecords(file) {
  for await (const line of readLines(file)) {
    if (line !== SIGNATURE && line !== END) {
      yield JSON.parse(line);
    }
  }
}
