import {useRef, useState} from 'react';
import {
  CachedBanner,
  ListPage,
  QueryState,
  ReportActions,
  Stack,
  shownData,
} from '../../../components';
import {LatestQuarterBanner} from '../../../components/Team/LatestQuarterBanner';
import {QuarterPicker} from '../../../components/Team/QuarterPicker';
import {useDebounced} from '../../../hooks/useDebounced';
import {useQuarter} from '../../../hooks/useQuarter';
import {usePlacements, useRepQuarter} from '../../../hooks/useTeam';
import {Columns} from '../../shared/Columns';
import {CumulativeCard} from './CumulativeCard';
import {MonthsCard} from './MonthsCard';
import {PlacementsHeading, placementsList} from './Placements';
import {QuartersCard} from './QuartersCard';
import {RepGoalCard, RepHeadline} from './RepSummary';

// `isOwn` is a rep's own Team tab, where the team's export is theirs alone.
export function RepPage({repCode, isOwn}) {
  const {quarter, setQuarter} = useQuarter();
  const [search, setSearch] = useState('');
  const [groupBy, setGroupBy] = useState('customer');
  const query = useRepQuarter(repCode, quarter);
  const placements = usePlacements(query, {
    groupBy,
    q: useDebounced(search.trim()),
  });
  const rep = shownData(query);
  const list = useRef(null);
  const figuresHeight = useRef(0);
  const showPlacements = () =>
    list.current.scrollToOffset({offset: figuresHeight.current});

  return (
    <ListPage
      title={rep?.name ?? repCode}
      action={isOwn && rep && <ReportActions spec={{kind: 'team', quarter}} />}
      list={{ref: list, data: [], ...(rep && placementsList(placements))}}>
      <Stack
        onLayout={({nativeEvent}) => {
          figuresHeight.current = nativeEvent.layout.height;
        }}>
        <QuarterPicker quarter={quarter} onChange={setQuarter} />
        <CachedBanner query={query} />
        <QueryState query={query}>
          {() => (
            <>
              <LatestQuarterBanner />
              <RepHeadline rep={rep} onShowPlacements={showPlacements} />
              <RepGoalCard rep={rep} />
              <Columns>
                <CumulativeCard key={quarter} rep={rep} />
                <MonthsCard rep={rep} />
              </Columns>
              <QuartersCard rep={rep} onChoose={setQuarter} />
            </>
          )}
        </QueryState>
      </Stack>
      {rep && (
        <PlacementsHeading
          rep={rep}
          search={search}
          onSearch={setSearch}
          groupBy={groupBy}
          onGroupBy={setGroupBy}
        />
      )}
    </ListPage>
  );
}

export const RepScreen = ({route}) => (
  <RepPage repCode={route.params.repCode} />
);
