import {forbidden} from '../errors.js';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

// Another user's record and one that does not exist look alike.
export async function ownRecord(id, find) {
  const record = UUID.test(id) ? await find() : null;
  if (!record) {
    throw forbidden();
  }
  return record;
}
