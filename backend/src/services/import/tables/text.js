import {isAscii} from 'node:buffer';
import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import {MAX_CSV_BYTES, inMegabytes} from '../limits.js';
import {refusal} from '../refusals.js';

// Left to choose among all that it knows, the detector takes short French or
// Spanish files for Windows-1250. Other encodings must be named.
const RECOGNISED = [
  'ascii',
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'windows-1252',
];

async function* blocksOf({filePath, isGzip}, onBytesRead) {
  const file = createReadStream(filePath);
  const blocks = isGzip ? pipeline(file, createGunzip(), () => {}) : file;
  let length = 0;
  try {
    for await (const block of blocks) {
      length += block.length;
      if (length > MAX_CSV_BYTES) {
        throw refusal(
          `The file unpacks to over ${inMegabytes(MAX_CSV_BYTES)}. Split it.`,
        );
      }
      onBytesRead?.(file.bytesRead);
      yield block;
    }
  } catch (error) {
    throw error.code?.startsWith('Z_')
      ? refusal(`The gzip file is damaged: ${error.message}.`)
      : error;
  }
}

// The detector takes 200 kB at most, and a file's first accent may come later,
// so after the first block it is spared those that hold nothing to go by.
export async function recogniseEncoding(source) {
  const detector = new chardet.UniversalDetector({
    includeEncodings: RECOGNISED,
  });
  let isFirst = true;
  for await (const block of blocksOf(source)) {
    if (isFirst || !isAscii(block)) {
      detector.feed(block);
    }
    isFirst = false;
    if (detector.done) {
      break;
    }
  }
  const {encoding} = detector.close();
  if (!encoding) {
    throw refusal('The file is neither CSV text nor an XLSX workbook.');
  }
  // The decoder drops a byte-order mark by itself, and has no name for one.
  return encoding.replace('-SIG', '');
}

export async function* textOf(source, encoding, onBytesRead) {
  if (!iconv.encodingExists(encoding)) {
    throw refusal(
      `There is no encoding named "${encoding}". Try one such as utf-8 or windows-1250.`,
    );
  }
  const decoder = iconv.getDecoder(encoding, {fatal: true});
  try {
    for await (const block of blocksOf(source, onBytesRead)) {
      yield decoder.write(block);
    }
    yield decoder.end() ?? '';
  } catch (error) {
    throw error.name === 'TypeError'
      ? refusal(
          `Part of the file is not ${encoding} text. Save it as UTF-8, or name its encoding (--encoding).`,
        )
      : error;
  }
}
