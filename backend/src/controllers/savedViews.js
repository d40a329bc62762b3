import {newView, viewEdit} from '../../../common/schemas/savedViews.js';
import {validated} from '../errors.js';
import {
  createView,
  deleteView,
  editView,
  listViews,
} from '../services/savedViews.js';

const WRITING = {readOnly: false};

export async function getViews(req, res) {
  res.json({views: await req.scoped(listViews)});
}

export async function postView(req, res) {
  const view = validated(newView, req.body);
  const at = req.context.now();
  res
    .status(201)
    .json(await req.scoped(tx => createView(tx, view, at), WRITING));
}

export async function putView(req, res) {
  const edit = validated(viewEdit, req.body);
  const at = req.context.now();
  res.json(
    await req.scoped(tx => editView(tx, req.params.id, edit, at), WRITING),
  );
}

export async function dropView(req, res) {
  await req.scoped(tx => deleteView(tx, req.params.id), WRITING);
  res.status(204).end();
}
