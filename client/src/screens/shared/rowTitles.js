// A report row's names, with months as the device's locale writes them.
export const rowTitles = (format, groupBy, {keys, labels}) =>
  labels.map((label, level) =>
    groupBy[level] === 'month' ? format.month(keys[level]) : label,
  );

export const rowKey = row => JSON.stringify(row.keys);
