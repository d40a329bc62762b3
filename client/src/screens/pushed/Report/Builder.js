import {useState} from 'react';
import {View} from 'react-native';
import {METRICS, metricsFor} from '../../../../../common/metrics.js';
import {Chip, ChipRow, ChoiceRow, Sheet} from '../../../components';
import {METRIC_LOOKS} from '../../../constants/salesLooks';
import {PERIODS, REPORTS} from '../../../constants/strings/reports';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {FilterChips} from '../../shared/filters/FilterChips';
import {PeriodSheet} from '../../shared/periods/PeriodSheet';
import {presetLabel} from '../../shared/periods/presets';
import {GroupingSheet} from './GroupingSheet';

function MetricSheet({value, onChange, onClose}) {
  const {user} = useSession();
  return (
    <Sheet title={REPORTS.metric} flush onClose={onClose}>
      <View role="radiogroup" aria-label={REPORTS.metric}>
        {metricsFor(user).map(metric => (
          <ChoiceRow
            key={metric}
            title={METRICS[metric].label}
            detail={REPORTS.metricHints[metric]}
            isChosen={metric === value}
            onPress={() => onChange(metric)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const SHEETS = {
  metric: MetricSheet,
  groupings: GroupingSheet,
  periodSpec: PeriodSheet,
};

// The report's definition as a row of chips, each of which changes one part.
export function Builder({view, onChange}) {
  const format = useFormat();
  const [part, setPart] = useState(null);
  const {metric, groupings, periodSpec, filters} = view;
  const PartSheet = SHEETS[part];
  const chip = (name, label, icon, title) => (
    <Chip
      opens
      icon={icon}
      title={title}
      label={`${label}: ${title}`}
      onPress={() => setPart(name)}
    />
  );
  const change = value => {
    setPart(null);
    onChange({[part]: value});
  };
  return (
    <ChipRow>
      {chip(
        'metric',
        REPORTS.metric,
        METRIC_LOOKS[metric].icon,
        METRICS[metric].label,
      )}
      {chip(
        'groupings',
        REPORTS.groupings,
        'format-list-group',
        REPORTS.by(groupings),
      )}
      {chip(
        'periodSpec',
        PERIODS.period,
        'calendar-blank-outline',
        periodSpec.preset ? presetLabel(periodSpec) : format.period(periodSpec),
      )}
      <FilterChips
        value={filters}
        onChange={next => onChange({filters: next})}
      />
      {PartSheet && (
        <PartSheet
          value={view[part]}
          onChange={change}
          onClose={() => setPart(null)}
        />
      )}
    </ChipRow>
  );
}
