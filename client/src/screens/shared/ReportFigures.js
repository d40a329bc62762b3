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

// A ratio's change is told in points, and any other in per cent.
export function changeSentence(format, metric, figures) {
  const {change, changePct} = figures;
  if (!trendOf(change, metric).icon) {
    return change === null ? undefined : REPORTS.sameAsLastYear;
  }
  if (METRICS[metric].unit === 'percent') {
    return REPORTS.onLastYear(
      change > 0,
      format.change(metric, Math.abs(change)),
    );
  }
  return isNewSinceLastYear(figures)
    ? REPORTS.noneLastYear
    : REPORTS.onLastYear(change > 0, format.percent(Math.abs(changePct)));
}

// A report's total in the hero card, last year's beside it, then `children`.
export function ReportFigures({report, answer, drill, children}) {
  const format = useFormat();
  const {metric} = report;
  const {total, lastYearPeriod} = answer;
  return (
    <Figures>
      <HeroCard
        icon={METRIC_LOOKS[metric].icon}
        title={METRICS[metric].label}
        caption={format.period(report)}
        value={format.figure(metric, total.current)}
        pill={changeSentence(format, metric, total)}
        pillIcon={trendOf(total.change, metric).icon}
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
