import {useMemo} from 'react';

// The same object for as long as its JSON is the same. Route params are made
// anew at each change, which would otherwise redraw every row of a table.
export function useStable(value) {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
}
