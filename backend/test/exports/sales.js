const customer = (customer_id, customer_name) => ({customer_id, customer_name});

const DELI = customer('007', 'Harbour Deli');
const CAFE = customer('C2', 'Corner Café');
const BAKERY = customer('C3', 'Old Bakery');
const KIOSK = customer('C4', 'Steady Kiosk');

const TEA = {sku: 'T', description: 'Tea', brand: 'Leaf'};
const LAST_MARCH = {invoice_date: '2025-03-10'};

// March 2026 is 1,250.55, against 1,120.00 a year before.
export const SALES = [
  {
    ...DELI,
    ...TEA,
    invoice_number: '0042',
    qty: 2.5,
    net_amount: 1100,
    cost: 660,
    promo_amount: 30,
  },
  {
    ...DELI,
    ...TEA,
    invoice_number: '0043',
    invoice_date: '2026-03-31',
    qty: -1,
    net_amount: -100,
    cost: -60,
    is_return: true,
  },
  {...DELI, ...TEA, ...LAST_MARCH, net_amount: 800, cost: 600},
  {
    ...CAFE,
    rep_code: 'R2',
    rep_name: 'Sample Rep 2',
    net_amount: 230.55,
    cost: 100,
  },
  {...BAKERY, ...LAST_MARCH, net_amount: 300, cost: 100},
  {...KIOSK, net_amount: 20, cost: 5},
  {...KIOSK, ...LAST_MARCH, net_amount: 20, cost: 5},
];
