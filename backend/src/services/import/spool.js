import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {mkdir, open, unlink} from 'node:fs/promises';
import path from 'node:path';
import {STAGED_PARTS} from '../../models/import/staging.js';

const READ_BYTES = 2 ** 21;
const WRITE_CHARACTERS = 2 ** 16;

async function* wholeRows(file) {
  let rest = '';
  for await (const text of file.createReadStream({
    start: 0,
    encoding: 'utf8',
    highWaterMark: READ_BYTES,
    autoClose: false,
  })) {
    const end = text.lastIndexOf('\n') + 1;
    if (end > 0) {
      yield rest + text.slice(0, end);
      rest = '';
    }
    rest += text.slice(end);
  }
}

// Holds a file's rows as COPY text between reading and storing, so that no
// transaction waits for the reading. Its files are unlinked at once, and so
// vanish even when the process is killed.
export async function openSpool(dataDir) {
  await mkdir(dataDir, {recursive: true, mode: 0o700});
  const files = {};
  const descriptors = {};
  for (const part of STAGED_PARTS) {
    const name = path.join(dataDir, `import-${randomUUID()}`);
    files[part] = await open(name, 'wx+', 0o600);
    descriptors[part] = files[part].fd;
    await unlink(name);
  }
  return {
    descriptors,
    chunksOf: part => wholeRows(files[part]),
    close: () => Promise.all(Object.values(files).map(file => file.close())),
  };
}

export function spoolWriter(descriptor) {
  let waiting = '';
  const flush = () => {
    writeFileSync(descriptor, waiting);
    waiting = '';
  };
  return {
    flush,
    add(row) {
      waiting += row;
      if (waiting.length > WRITE_CHARACTERS) {
        flush();
      }
    },
  };
}
