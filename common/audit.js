// An action's name starts with its topic, by which the log can be filtered.
export const AUDIT_TOPICS = {
  signin: 'Sign-ins',
  account: 'Accounts',
  import: 'Imports',
  goal: 'Goals',
  export: 'Exports',
};

export const AUDIT_ACTIONS = {
  signin_finished: 'Signed in',
  signin_failed: 'Sign-in failed',
  signin_locked: 'Account locked',
  signin_ended: 'Signed out',
  account_issued: 'Account issued',
  account_changed: 'Account changed',
  account_disabled: 'Account disabled',
  account_enabled: 'Account enabled',
  account_unlocked: 'Account unlocked',
  account_link_issued: 'Password link issued',
  account_link_requested: 'Password link requested',
  account_password_set: 'Password set by link',
  account_password_changed: 'Password changed',
  import_finished: 'Invoices imported',
  goal_created: 'Goal set',
  goal_changed: 'Goal changed',
  goal_deleted: 'Goal deleted',
  export_requested: 'Export requested',
};

export const topicOf = action => action.split('_')[0];
