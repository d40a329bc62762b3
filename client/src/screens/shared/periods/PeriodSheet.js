import {useState} from 'react';
import {View} from 'react-native';
import {ChoiceRow, Sheet} from '../../../components';
import {PERIODS} from '../../../constants/strings/reports';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {periodOf, presetLabel, presetsFor} from './presets';
import {RangeSheet} from './RangeSheet';

export function PeriodSheet({
  title = PERIODS.period,
  value,
  periodB,
  onChange,
  onClose,
}) {
  const calendar = useSession();
  const format = useFormat();
  const [isCustom, setCustom] = useState(false);
  const datesOf = spec => periodOf(spec, calendar, periodB);
  const choose = spec => {
    onChange(spec);
    onClose();
  };
  return (
    <Sheet title={title} flush onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {presetsFor(periodB).map(preset => (
          <ChoiceRow
            key={preset}
            title={presetLabel({preset})}
            detail={format.period(datesOf({preset}))}
            isChosen={value.preset === preset}
            onPress={() => choose({preset})}
          />
        ))}
        <ChoiceRow
          title={PERIODS.custom}
          detail={value.preset ? PERIODS.customHint : format.period(value)}
          isChosen={!value.preset}
          onPress={() => setCustom(true)}
        />
      </View>
      {isCustom && (
        <RangeSheet
          period={datesOf(value)}
          onApply={choose}
          onClose={() => setCustom(false)}
        />
      )}
    </Sheet>
  );
}
