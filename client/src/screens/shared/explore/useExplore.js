import {useCallback, useState} from 'react';
import {ExploreSheet} from './ExploreOptions';

// `explore(row, title)` opens the sheet for a row; the screen renders `sheet`.
export function useExplore(drill) {
  const [explored, setExplored] = useState(null);
  const explore = useCallback(
    (row, title) => setExplored({title, scope: drill.scopeOf(row)}),
    [drill],
  );
  return {
    explore,
    sheet: explored && (
      <ExploreSheet {...explored} onClose={() => setExplored(null)} />
    ),
  };
}
