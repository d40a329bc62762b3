// Sentences that the server sends and the app also shows by itself.
export const MESSAGES = {
  forbidden: "You don't have access to this data.",
  wrongCredentials: 'Wrong e-mail or password',
  codeExpired: 'Code expired',
  accountDisabled: 'Account disabled.',
  exportTooLarge: 'Narrow the period or filters.',
  noInvoices: 'No invoices in this period.',
  noGoal: 'No goal set for this quarter.',
  costUnknown:
    'Some of these invoices were imported without cost, so profit and margin that include them show "—".',
};
