import {useCallback, useState} from 'react';
import {ExploreSheet} from './ExploreSheet';

// `explore(row, title)` opens the sheet for a row; the screen renders `sheet`.
export function useExplore(drill, baseline) {
  const [explored, setExplored] = useState(null);
  const explore = useCallback(
    (row, title) => setExplored({title, scope: drill.scopeOf(row)}),
    [drill],
  );
  return {
    explore,
    sheet: explored && (
      <ExploreSheet
        {...explored}
        baseline={baseline}
        onClose={() => setExplored(null)}
      />
    ),
  };
}
