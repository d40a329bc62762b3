import {MESSAGES} from '../../../../common/messages.js';
import {CODE_DIGITS, minPasswordLength} from '../../../../common/signIn.js';

export const SIGN_IN = {
  title: 'Sign in',
  intro: 'Sign in with your company account.',
  email: 'E-mail',
  password: 'Password',
  forgot: 'Forgot password?',
  noAccount: 'No account? Your administrator issues them.',
  offline: 'No connection; sign-in needs the network.',
  back: 'Back to sign-in',
};

export const CODE = {
  title: 'Enter your code',
  intro: `We e-mailed a ${CODE_DIGITS}-digit code to`,
  label: 'One-time code',
  verify: 'Verify',
  expiresIn: time => `Expires in ${time}`,
  expired: `${MESSAGES.codeExpired}. Send a new one.`,
  startOver: `${MESSAGES.codeExpired}. Sign in again.`,
  resend: 'Resend code',
  resendIn: seconds => `Resend code in ${seconds} s`,
  resent: 'A new code is on its way. The one before no longer works.',
};

export const PASSWORD = {
  forgotTitle: 'Forgot your password?',
  forgotIntro: 'We will e-mail you a link to choose a new one.',
  sendLink: 'Send link',
  sentTitle: 'Check your e-mail',
  sent: email =>
    `If ${email} has an active account, a link is on its way. It works once, within one hour.`,
  nothingArrives: 'Nothing arrives? Your administrator can give you a link.',
  setTitle: 'Choose a password',
  welcome: name => `Welcome, ${name}`,
  setIntro: 'Choose the password that you will sign in with.',
  resetIntro: 'A new password signs you out on every device.',
  set: 'Set password',
  doneTitle: 'Your password is set',
  doneIntro: email => `Sign in with it as ${email}, here or in the phone app.`,
  deadTitle: 'This link no longer works',
  deadIntro:
    'It has expired, has been used, or was not copied whole. For a new invitation, ask your administrator.',
  current: 'Current password',
  new: 'New password',
  repeat: 'Repeat new password',
  mismatch: 'The two passwords differ.',
  rule: role =>
    `At least ${minPasswordLength(role)} characters. A few unrelated words work well.`,
  change: 'Change password',
  changeNote: 'You stay signed in here, and are signed out everywhere else.',
  changed: 'Password changed',
};

export const USERS = {
  title: 'Admin users',
  add: 'New account',
  search: 'Search name, e-mail, role or rep',
  state: 'State',
  all: 'All',
  states: {
    active: 'Active',
    invited: 'Invited',
    locked: 'Locked',
    disabled: 'Disabled',
  },
  counted: (label, count) => `${label} (${count})`,
  noMatch: 'No account matches.',
  showAll: 'Show all accounts',
  lastSignIn: time => `Last sign-in ${time}`,
  neverSignedIn: 'Never signed in',
  uncovered: 'Reps with sales but no account or manager',
  uncoveredCount: count =>
    `${count} ${count === 1 ? 'rep has' : 'reps have'} sales but no account or no manager.`,
  review: 'Review',
  lastInvoice: (code, day) => `${code} · last invoice ${day}`,
  issueFor: 'Issue account',
  assign: 'Assign manager',
  actionFor: (action, name) => `${action} for ${name}`,
  noManagers: 'No account has the role Sales manager yet.',
  assigned: (rep, manager) => `${manager} now manages ${rep}`,
};

export const USER = {
  title: 'Account',
  gone: 'There is no such account.',
  person: 'Person',
  name: 'Name',
  emailHint: 'The invitation and sign-in codes go to this address.',
  access: 'Role and access',
  role: 'Role',
  repCode: 'Rep code',
  pickRep: 'Pick from imported reps',
  repCodeHint: 'Pick an imported rep, or type the code of a new one.',
  notImported: 'No imported invoice has this code yet.',
  managed: 'Managed reps',
  pickManaged: 'Choose reps',
  areas: 'Areas',
  pickAreas: 'Choose areas',
  areasHint:
    'Areas give a one-tap "My areas" filter. They never widen or narrow what the account can see.',
  withCode: 'Signs in with a password and an e-mailed code.',
  withoutCode: 'Signs in with a password.',
  promoted: 'Saving signs them out, as the new role needs a code.',
  issue: 'Issue and invite',
  save: 'Save changes',
  saved: 'Account saved',
  invitedUntil: time => `The invitation works until ${time}.`,
  invitationLapsed: 'The invitation no longer works.',
  lockedUntil: time => `Locked by failed sign-ins until ${time}.`,
  unlock: 'Unlock',
  unlocked: 'Account unlocked',
  inviteAgain: 'Invite again',
  sendLink: 'Send password link',
  activity: 'Activity',
  enable: 'Enable account',
  enabled: 'Account enabled',
  disable: 'Disable account',
  disabled: 'Account disabled',
  confirmDisable: name => ({
    title: `Disable ${name}?`,
    message:
      'They are signed out everywhere and cannot sign in. Their sales, goals and saved views stay, and you can enable the account again.',
    confirmLabel: 'Disable',
    destructive: true,
  }),
  confirmOwnRole: {
    title: 'Give up your administrator role?',
    message: 'Only another administrator can give it back.',
    confirmLabel: 'Change my role',
    destructive: true,
  },
};

export const LINK = {
  invitation: 'Invitation',
  reset: 'Password link',
  mailed: email => `E-mailed to ${email}.`,
  notMailed: (problem, name) =>
    `Not e-mailed, as ${problem}. Pass the link on to ${name} yourself.`,
  terms: time =>
    `Whoever opens it can set the password, once, until ${time}. It is shown only now, and replaces any earlier link.`,
  copy: 'Copy link',
  copied: 'Copied',
  share: 'Share or copy link',
  byHand: 'The link could not be copied. Select it and copy it by hand.',
};

export const AUDIT = {
  title: 'Audit log',
  search: 'Search by person or subject',
  topic: 'Topic',
  empty: 'Nothing in the log matches.',
  showAll: 'Show everything',
  by: name => `by ${name}`,
  commandLine: 'from the command line',
  older: 'Show older entries',
  none: 'none',
  retry: 'retry',
  details: {
    repCode: 'Rep code',
    managedRepCodes: 'Managed reps',
    email: 'E-mail',
    address: 'From',
    netSalesTarget: 'Goal',
    placementsTarget: 'Placements',
    total: 'Net sales',
    removedTotal: 'Net sales removed',
  },
};
