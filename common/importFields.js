// What a file's columns can hold. The first 18 are the documented import
// columns; the rest are read when an accounting system writes them.
export const IMPORT_FIELDS = {
  invoice_number: {label: 'Invoice number', required: true},
  invoice_date: {label: 'Invoice date', required: true},
  invoice_type: {label: 'Invoice type'},
  line_no: {label: 'Line number'},
  customer_id: {label: 'Customer code'},
  customer_name: {label: 'Customer name'},
  rep_code: {label: 'Rep code'},
  rep_name: {label: 'Rep name'},
  area_code: {label: 'Area'},
  sku: {label: 'Item code'},
  description: {label: 'Item description'},
  brand: {label: 'Brand'},
  unit: {label: 'Unit'},
  qty: {label: 'Quantity'},
  net_amount: {label: 'Net amount', required: true},
  cost: {label: 'Cost'},
  promo_amount: {label: 'Promotion'},
  is_return: {label: 'Return flag'},
  unit_cost: {label: 'Cost per unit'},
  is_credit: {label: 'Credit flag'},
  is_void: {label: 'Void flag'},
  status: {label: 'Status'},
  currency: {label: 'Currency'},
};

// Stands for a header, where a field's values are in the heading rows.
export const HEADINGS_COLUMN = '(headings)';

export const unusedHeaders = ({headers, columns}) =>
  headers.filter(header => !Object.values(columns).includes(header));

// What a file may leave unclear: each choice, and its answers with their flags.
export const IMPORT_CHOICES = {
  dateOrder: {
    label: 'Date order',
    answers: [
      {value: 'dmy', label: 'Day first', flag: '--date-order dmy'},
      {value: 'mdy', label: 'Month first', flag: '--date-order mdy'},
    ],
  },
  decimal: {
    label: 'Decimal mark',
    answers: [
      {value: '.', label: 'Point', flag: '--decimal .'},
      {value: ',', label: 'Comma', flag: '--decimal ,'},
    ],
  },
  negate: {
    label: 'Sales',
    answers: [
      {value: true, label: 'Written negative', flag: '--negate'},
      {value: false, label: 'Right as written', flag: '--no-negate'},
    ],
  },
  credits: {
    label: 'Credits',
    answers: [
      {
        value: 'positive',
        label: 'Written positive',
        flag: '--credits positive',
      },
      {
        value: 'negative',
        label: 'Written negative',
        flag: '--credits negative',
      },
    ],
  },
  blankCost: {
    label: 'Blank cost',
    answers: [
      {value: 'zero', label: 'Zero', flag: '--blank-cost zero'},
      {value: 'unknown', label: 'Unknown', flag: '--blank-cost unknown'},
    ],
  },
  yearlyNumbers: {
    label: 'Invoice numbers',
    answers: [
      {value: true, label: 'Restart each year', flag: '--yearly-numbers'},
      {value: false, label: 'Never repeat', flag: '--no-yearly-numbers'},
    ],
  },
};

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

const MAX_UPLOAD_MEGABYTES = 200;

export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 2 ** 20;

export const UPLOAD_TOO_LARGE = `The file is over ${MAX_UPLOAD_MEGABYTES} MB. Compress it with gzip, or load it with "sales-reporting import".`;
