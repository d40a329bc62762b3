import {EXPORT_FORMATS} from '../../../common/exportFormats.js';
import {
  exportRequest,
  idempotencyKey,
} from '../../../common/schemas/exports.js';
import {validated} from '../errors.js';
import {readJob, readJobFile, requestExport} from '../services/exports/jobs.js';

export async function postExport(req, res) {
  const request = validated(exportRequest, req.body);
  const {key} = validated(idempotencyKey, {key: req.get('Idempotency-Key')});
  const {job, isNew} = await requestExport(req.context, req.user, request, key);
  res.status(isNew ? 201 : 200).json(job);
}

export async function getExport(req, res) {
  res.json(await req.scoped(tx => readJob(tx, req.params.id)));
}

export async function getExportFile(req, res) {
  const {name, format, content} = await req.scoped(tx =>
    readJobFile(tx, req.params.id, req.context.now()),
  );
  res.attachment(name).type(EXPORT_FORMATS[format].mediaType).send(content);
}
