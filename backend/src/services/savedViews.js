import {mayViewMetric} from '../../../common/metrics.js';
import {compareLabels} from '../../../common/sorting.js';
import {UserError, forbidden} from '../errors.js';
import {
  findViews,
  insertView,
  removeView,
  updateView,
} from '../models/savedViews.js';
import {ownRecord} from './ownRecords.js';

const UNIQUE_VIOLATION = '23505';

async function storeChecked(tx, {name, metric}, store) {
  if (metric && !mayViewMetric(tx.user, metric)) {
    throw forbidden();
  }
  try {
    return await store();
  } catch (error) {
    throw error.code === UNIQUE_VIOLATION
      ? new UserError(`You already have a view named "${name}".`, {
          status: 409,
          code: 'name_in_use',
          field: 'name',
        })
      : error;
  }
}

export const listViews = async tx =>
  (await findViews(tx)).sort((a, b) => compareLabels(a.name, b.name));

export const createView = (tx, view, at) =>
  storeChecked(tx, view, () => insertView(tx, view, at));

export const editView = (tx, id, edit, at) =>
  storeChecked(tx, edit, () =>
    ownRecord(id, () => updateView(tx, id, edit, at)),
  );

export const deleteView = (tx, id) => ownRecord(id, () => removeView(tx, id));
