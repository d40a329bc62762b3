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
