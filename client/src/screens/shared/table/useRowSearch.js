import {useDeferredValue, useMemo, useState} from 'react';
import {foldSearch} from '../../../../../common/codes.js';
import {EmptyState} from '../../../components';
import {STRINGS} from '../../../constants/strings/shared';

const wordsOf = row =>
  [row.keys ?? row.key, row.labels ?? row.label].flat().join(' ');

// Finds rows of a report or comparison by any part of a name or code.
export function useRowSearch(rows) {
  const [search, setSearch] = useState('');
  const wanted = foldSearch(useDeferredValue(search));
  const found = useMemo(
    () =>
      wanted
        ? rows.filter(row => foldSearch(wordsOf(row)).includes(wanted))
        : rows,
    [rows, wanted],
  );
  const noMatch = rows.length > 0 && found.length === 0 && (
    <EmptyState message={STRINGS.noMatch} />
  );
  return {search, setSearch, found, noMatch};
}
