import {MESSAGES} from '../../../../../common/messages.js';
import {METRICS} from '../../../../../common/metrics.js';
import {Banner, HeroCard, Text} from '../../../components';
import {METRIC_LOOKS} from '../../../constants/salesLooks';
import {
  FILTERS,
  LINES,
  LINE_NOUN,
  counted,
} from '../../../constants/strings/reports';
import {useFilterLabel} from '../../../hooks/useFilterLabel';
import {useFormat} from '../../../hooks/useFormat';
import {activeFilters} from '../../../utils/filters';
import {Columns} from '../../shared/Columns';

function FilterLine({dimension, keys}) {
  return (
    <Text variant="strong" color="onSolid">
      {FILTERS.chip(dimension, useFilterLabel(dimension, keys))}
    </Text>
  );
}

// The figure that the lines prove, and whose it is.
export function LinesHeading({figure, firstPage, children}) {
  const format = useFormat();
  const {metric, filters} = figure;
  return (
    <>
      <Columns>
        <HeroCard
          icon={METRIC_LOOKS[metric].icon}
          title={METRICS[metric].label}
          caption={format.period(figure)}
          value={format.figure(metric, firstPage.total)}
          pill={counted(format, firstPage.count, LINE_NOUN)}>
          {activeFilters(filters).map(([dimension, keys]) => (
            <FilterLine key={dimension} dimension={dimension} keys={keys} />
          ))}
        </HeroCard>
        {children}
      </Columns>
      {firstPage.costUnknown && (
        <Banner tone="warning" message={MESSAGES.costUnknown} />
      )}
      {firstPage.count > 0 && LINES.notes[metric] && (
        <Text variant="caption" color="muted">
          {LINES.notes[metric]}
        </Text>
      )}
    </>
  );
}
