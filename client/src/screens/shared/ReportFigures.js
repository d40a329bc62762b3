import {
  REPORT_COLUMNS,
  isNewSinceLastYear,
} from '../../../../common/figures.js';
import {METRICS} from '../../../../common/metrics.js';
import {Figures, HeroCard, Tile} from '../../components';
import {METRIC_LOOKS} from '../../constants/salesLooks';
import {REPORTS} from '../../constants/strings/reports';
import {useFormat} from '../../hooks/useFormat';
import {trendOf} from '../../utils/trend';

export function changeSentence(format, figures) {
  if (isNewSinceLastYear(figures)) {
    return REPORTS.noneLastYear;
  }
  return figures.changePct === null
    ? undefined
    : REPORTS.onLastYear(format.percent(figures.changePct));
}

// A report's total in the hero card, last year's beside it, then `children`.
export function ReportFigures({report, answer, drill, children}) {
  const format = useFormat();
  const {metric} = report;
  const {total, lastYearPeriod} = answer;
  const isRatio = METRICS[metric].unit === 'percent';
  return (
    <Figures>
      <HeroCard
        icon={METRIC_LOOKS[metric].icon}
        title={METRICS[metric].label}
        caption={format.period(report)}
        value={format.figure(metric, total.current)}
        pill={
          isRatio && total.change !== null
            ? REPORTS.onLastYear(format.change(metric, total.change))
            : changeSentence(format, total)
        }
        pillIcon={trendOf(total.change).icon}
        onPress={() => drill.open('current')}
      />
      <Tile
        icon="history"
        label={REPORT_COLUMNS.lastYear}
        value={format.figure(metric, total.lastYear)}
        shortValue={format.figure(metric, total.lastYear, 'shortMoney')}
        note={format.period(lastYearPeriod)}
        onPress={() => drill.open('lastYear')}
      />
      {children}
    </Figures>
  );
}
