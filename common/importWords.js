const SKIP_REASONS = {
  title: 'above the header',
  empty: 'empty',
  header: 'repeated header',
  heading: 'heading or note',
  total: 'total',
  text: 'text without an amount',
  void: 'voided',
  draft: 'draft',
  payment: 'payment',
  estimate: 'estimate',
  order: 'order',
};

// Such as "3 total, 1 empty".
export const skippedText = skipped =>
  Object.entries(skipped)
    .map(([reason, count]) => `${count} ${SKIP_REASONS[reason]}`)
    .join(', ');

export const problemText = ({row, column, value, reason}) =>
  `Row ${row}, ${column}: ${value ? JSON.stringify(value) : 'the value'} ${reason}.`;
