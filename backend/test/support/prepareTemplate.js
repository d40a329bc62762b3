import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {openDatabase} from '../../src/database/index.js';

// Creating an embedded database takes seconds, so tests copy this one.
export default async function prepareTemplate() {
  const scratch = await mkdtemp(path.join(tmpdir(), 'sales-test-'));
  process.env.TEST_SCRATCH = scratch;
  if (!process.env.TEST_DATABASE_URL) {
    const db = await openDatabase({dataDir: path.join(scratch, 'template')});
    await db.close();
  }
}
