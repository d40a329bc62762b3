// The columns whose loss would cost a stored invoice something, in the order of
// their bits in invoices.filled_columns. Add new ones at the end.
const KEPT_FIELDS = [
  'customer_id',
  'customer_name',
  'rep_code',
  'rep_name',
  'area_code',
  'sku',
  'description',
  'brand',
  'unit',
  'qty',
  'cost',
  'promo_amount',
  'is_return',
];

export const BIT = Object.fromEntries(
  KEPT_FIELDS.map((field, index) => [field, 1 << index]),
);

export const bitsOf = fields =>
  fields.reduce((bits, field) => bits | (BIT[field] ?? 0), 0);

export const fieldsOf = bits => KEPT_FIELDS.filter(field => bits & BIT[field]);

// A name that only served as the code is not lost with its column.
const isOwnName = (name, code) => name && name !== code;

export const filledBits = line =>
  (line.customerCode ? BIT.customer_id : 0) |
  (isOwnName(line.customerName, line.customerCode) ? BIT.customer_name : 0) |
  (line.repCode ? BIT.rep_code : 0) |
  (isOwnName(line.repName, line.repCode) ? BIT.rep_name : 0) |
  (line.area ? BIT.area_code : 0) |
  (line.sku ? BIT.sku : 0) |
  (isOwnName(line.description, line.sku) ? BIT.description : 0) |
  (line.brand ? BIT.brand : 0) |
  (line.unit ? BIT.unit : 0) |
  (line.qty === null ? 0 : BIT.qty) |
  (line.cost === null ? 0 : BIT.cost) |
  (line.promo ? BIT.promo_amount : 0) |
  (line.isReturn ? BIT.is_return : 0);
