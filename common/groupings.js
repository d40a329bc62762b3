// `table` holds a grouping's codes and names, and `none` labels the row of
// lines that have no such code. Months come from the calendar instead.
// A line has its brand `through` its item, so a new brand applies to all history.
export const GROUPINGS = {
  customer: {
    label: 'Customer',
    plural: 'Customers',
    table: 'customers',
    none: '(No customer)',
  },
  item: {label: 'Item', plural: 'Items', table: 'items', none: '(No item)'},
  brand: {
    label: 'Brand',
    plural: 'Brands',
    table: 'brands',
    through: 'item',
    none: '(No brand)',
  },
  rep: {label: 'Rep', plural: 'Reps', table: 'reps', none: '(No rep)'},
  area: {label: 'Area', plural: 'Areas', table: 'areas', none: '(No area)'},
  month: {label: 'Month', plural: 'Months'},
};

export const FILTER_DIMENSIONS = Object.keys(GROUPINGS).filter(
  name => GROUPINGS[name].table,
);

export const COMPARE_SUBJECTS = {customers: 'customer', items: 'item'};
