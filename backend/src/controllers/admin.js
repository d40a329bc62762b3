import {
  accountChangesSchema,
  accountIdSchema,
  accountSchema,
  auditQuerySchema,
} from '../../../common/schemas/accounts.js';
import {validated} from '../errors.js';
import {listAudit} from '../models/audit.js';
import {uncoveredReps} from '../models/users.js';
import * as accounts from '../services/accounts/administration.js';
import {listAccounts} from '../services/accounts/directory.js';

const idOf = req => validated(accountIdSchema, req.params).id;

// No restricted role is granted the accounts or the audit log.
const reading = (req, work) => req.context.db.asOwner(work, {readOnly: true});

export async function listUsers(req, res) {
  res.json(
    await reading(req, async tx => ({
      users: await listAccounts(tx, req.context.now()),
      uncoveredReps: await uncoveredReps(tx),
    })),
  );
}

// The schema has no password: an administrator never knows anyone else's.
export async function createUser(req, res) {
  const fields = validated(accountSchema, req.body);
  res
    .status(201)
    .json(await accounts.issueAccount(req.context, fields, req.user));
}

export async function changeUser(req, res) {
  const changes = validated(accountChangesSchema, req.body);
  res.json(
    await accounts.changeAccount(req.context, idOf(req), changes, req.user),
  );
}

export async function unlockUser(req, res) {
  res.json(
    await accounts.unlockAccount(req.context, {id: idOf(req)}, req.user),
  );
}

export async function inviteUser(req, res) {
  res.json(await accounts.inviteAgain(req.context, {id: idOf(req)}, req.user));
}

export async function showAudit(req, res) {
  const query = validated(auditQuerySchema, req.query);
  res.json(await reading(req, tx => listAudit(tx, query)));
}
