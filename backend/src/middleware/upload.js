import {mkdir, readdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import multer from 'multer';
import {MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE} from '../../../common/limits.js';
import {UserError} from '../errors.js';

const FORM_BYTES = 2 ** 16;
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

const tooLarge = () =>
  new UserError(UPLOAD_TOO_LARGE, {status: 413, code: 'too_large'});

// A server that was killed during an upload has left its file behind.
async function removeAbandoned(folder) {
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    const stats = await stat(file).catch(() => null);
    if (stats?.mtimeMs < Date.now() - ABANDONED_AFTER_MS) {
      await rm(file, {force: true});
    }
  }
}

// Receives a form's `file` for as long as `work` takes, and its fields in req.body.
export async function withUpload(req, res, work) {
  if (Number(req.get('Content-Length')) > MAX_UPLOAD_BYTES + FORM_BYTES) {
    throw tooLarge();
  }
  const folder = path.join(req.context.settings.dataDir, 'uploads');
  await mkdir(folder, {recursive: true, mode: 0o700});
  await removeAbandoned(folder);
  const receive = multer({
    dest: folder,
    defParamCharset: 'utf8',
    limits: {fileSize: MAX_UPLOAD_BYTES, fields: 1, fieldSize: FORM_BYTES},
  }).single('file');
  await promisify(receive)(req, res).catch(error => {
    if (error.syscall) {
      throw error;
    }
    throw error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge()
      : new UserError(`The upload could not be read: ${error.message}.`);
  });
  if (!req.file) {
    throw new UserError('Send the file as the form field "file".', {
      field: 'file',
    });
  }
  try {
    return await work(req.file);
  } finally {
    await rm(req.file.path, {force: true});
  }
}
