import {useCallback} from 'react';
import {GAIN_LOSS_CLASSES} from '../../../../../common/figures.js';
import {COMPARE_SUBJECTS, GROUPINGS} from '../../../../../common/groupings.js';
import {
  CachedBanner,
  ChipRow,
  QueryState,
  ReportActions,
  Segmented,
  shownData,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {COMPARE} from '../../../constants/strings/reports';
import {useComparisonDrill} from '../../../hooks/useDrill';
import {useComparison} from '../../../hooks/useSales';
import {useSession} from '../../../hooks/useSession';
import {useStable} from '../../../hooks/useStable';
import {Columns} from '../../shared/Columns';
import {FilterChips} from '../../shared/filters/FilterChips';
import {NoInvoices} from '../../shared/NoInvoices';
import {compareParams} from '../../shared/paramSchemas';
import {periodOf} from '../../shared/periods/presets';
import {TablePage} from '../../shared/table/TablePage';
import {useRowSearch} from '../../shared/table/useRowSearch';
import {useExplore} from '../../shared/explore/useExplore';
import {withParams} from '../../shared/withParams';
import {Bridge} from './Bridge';
import {CompareFigures} from './CompareFigures';
import {OneSection} from './OneSection';
import {PeriodPair} from './PeriodPair';
import {Sections} from './Sections';
import {SubjectHeader, SubjectRow, useSubjectShape} from './SubjectTable';

const ALL = 'all';
const NO_ROWS = [];

const SUBJECTS = Object.entries(COMPARE_SUBJECTS).map(([value, grouping]) => ({
  value,
  label: GROUPINGS[grouping].plural,
}));

const SECTIONS = Object.entries({
  [ALL]: COMPARE.overview,
  ...GAIN_LOSS_CLASSES,
}).map(([value, label]) => ({value, label}));

const isEmpty = answer =>
  [...Object.keys(GAIN_LOSS_CLASSES), 'unchanged'].every(
    name => answer[name].count === 0,
  );

function Compare({params, navigation}) {
  const calendar = useSession();
  const {subject, filters, section} = params;
  const specs = useStable({a: params.a, b: params.b});
  const b = periodOf(specs.b, calendar);
  const comparison = useStable({
    a: periodOf(specs.a, calendar, b),
    b,
    subject,
    filters,
  });
  const query = useComparison(comparison);
  const answer = shownData(query);
  const noun = GROUPINGS[COMPARE_SUBJECTS[subject]];

  const drill = useComparisonDrill(comparison, specs);
  const {explore, sheet} = useExplore(drill);
  const {found, noMatch, ...searching} = useRowSearch(
    answer?.[section]?.rows ?? NO_ROWS,
  );
  const shape = useSubjectShape(answer);
  const renderRow = useCallback(
    row => (
      <SubjectRow row={row} shape={shape} drill={drill} explore={explore} />
    ),
    [shape, drill, explore],
  );

  const change = part => {
    searching.setSearch('');
    navigation.setParams(part);
  };
  const setFilters = next => change({filters: next});
  const showSection = name =>
    change({section: name === ALL ? undefined : name});
  const pushSection = name =>
    navigation.push(ROUTES.comparison, {...params, section: name});

  const results = () =>
    section ? (
      <>
        <Segmented
          label={COMPARE.section}
          options={SECTIONS}
          value={section}
          onChange={showSection}
        />
        <OneSection
          name={section}
          answer={answer}
          noun={noun}
          searching={searching}
          onSection={showSection}
        />
      </>
    ) : (
      <>
        <CompareFigures answer={answer} periods={comparison} drill={drill} />
        <Bridge
          answer={answer}
          noun={noun}
          drill={drill}
          onSection={pushSection}
        />
        <Sections
          answer={answer}
          noun={noun}
          drill={drill}
          explore={explore}
          onSection={pushSection}
        />
      </>
    );

  return (
    <TablePage
      title={COMPARE.tab}
      action={
        answer && <ReportActions spec={{kind: 'compare', ...comparison}} />
      }
      header={<SubjectHeader shape={shape} noun={noun} />}
      rows={found}
      renderRow={renderRow}
      footer={noMatch}>
      <PeriodPair specs={specs} periods={comparison} onChange={change} />
      <Columns>
        <Segmented
          label={COMPARE.subject}
          options={SUBJECTS}
          value={subject}
          onChange={next => change({subject: next})}
        />
        <ChipRow>
          <FilterChips value={filters} onChange={setFilters} />
        </ChipRow>
      </Columns>
      <CachedBanner query={query} />
      <QueryState query={query}>
        {() =>
          isEmpty(answer) ? (
            <NoInvoices
              period={b}
              filters={filters}
              onPeriod={period => change({b: period})}
              onFilters={setFilters}
            />
          ) : (
            results()
          )
        }
      </QueryState>
      {sheet}
    </TablePage>
  );
}

export const CompareScreen = withParams(compareParams, Compare);
