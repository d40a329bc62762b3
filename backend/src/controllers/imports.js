import {uploadForm} from '../../../common/schemas/imports.js';
import {validated} from '../errors.js';
import {withUpload} from '../middleware/upload.js';
import {listImports} from '../models/import/history.js';
import {importFile} from '../services/import/index.js';

const LONGEST_NAME = 200;

export async function getImports(req, res) {
  res.json({imports: await listImports(req.context.db)});
}

// A preview is a dry run, and confirming sends the file again, so that no
// server has to keep it in between.
export async function postImport(req, res) {
  const summary = await withUpload(req, res, file =>
    importFile(req.context, file.path, {
      ...validated(uploadForm, req.body).options,
      source: file.originalname.replace(/\p{Cc}/gu, '').slice(0, LONGEST_NAME),
      user: req.user,
      inThread: true,
    }),
  );
  res.status(summary.dryRun ? 200 : 201).json(summary);
}
