import {MAX_RECIPIENTS} from '../../../../common/schemas/exports.js';
import {IDLE_HOURS} from '../../../../common/limits.js';

export const EXPORT_STRINGS = {
  export: 'Export',
  format: 'Format',
  share: 'Share/Save',
  print: 'Print',
  email: 'E-mail',
  recipients: 'Recipients',
  recipientsHint: `Up to ${MAX_RECIPIENTS} addresses, separated by commas or spaces.`,
  note: 'Note (optional)',
  send: 'Send',
  preparing: 'Preparing the file…',
  sending: 'Pending: sending the e-mail…',
  sent: addresses => `Sent to ${addresses.join(', ')}.`,
  failed: reason => `The export failed. ${reason}`,
  offline: 'No connection; export and e-mail need the network.',
  notOpened: 'The file could not be opened on this device.',
  preview: 'Print preview',
  printHint: 'Choose Print in the share sheet that opens.',
};

export const SAVED_STRINGS = {
  title: 'Saved',
  saveView: 'Save view',
  renameView: 'Rename view',
  name: 'Name',
  save: 'Save',
  saved: name => `Saved "${name}".`,
  none: 'No saved views yet.',
  noneHint: 'Open a report and choose Save view to keep it here.',
  toReports: 'Go to Reports',
  rename: name => `Rename ${name}`,
  delete: name => `Delete ${name}`,
  confirmDelete: name => ({
    title: `Delete "${name}"?`,
    message: 'Only the view is deleted. The sales behind it stay.',
    confirmLabel: 'Delete',
    destructive: true,
  }),
  filterCount: count => (count === 1 ? '1 filter' : `${count} filters`),
};

export const SETTINGS_STRINGS = {
  title: 'Settings',
  profile: 'Profile',
  name: 'Name',
  email: 'E-mail',
  role: 'Role',
  access: 'Access',
  areas: 'Areas',
  data: 'Data',
  lastRefresh: 'Last data refresh',
  source: 'Source',
  neverRefreshed: 'No sales have been imported yet.',
  changePassword: 'Change password',
  adminUsers: 'Admin users',
  imports: 'Imports',
  auditLog: 'Audit log',
};

export const OFFLINE_STRINGS = {
  cachedAt: moment => `Cached at ${moment}`,
  idle: `You were signed out after ${IDLE_HOURS} hours without activity. Sign in again.`,
};
