import {recordId} from '../../../common/schemas/fields.js';
import {forbidden} from '../errors.js';

// A record outside the caller's scope and one that does not exist look alike.
export async function ownRecord(id, find) {
  const record = recordId.validate(id).error ? null : await find();
  if (!record) {
    throw forbidden();
  }
  return record;
}
