import {useState} from 'react';
import {PRESETS} from '../../../../../common/periods.js';
import {Segmented} from '../../../components';
import {PERIODS} from '../../../constants/strings/reports';
import {PeriodSheet} from '../../shared/periods/PeriodSheet';

const OTHER = 'other';

const OPTIONS = [
  ...Object.entries(PERIODS.quick).map(([value, label]) => ({
    value,
    label,
    spoken: PRESETS[value].label,
  })),
  {value: OTHER, label: PERIODS.other, spoken: PERIODS.otherSpoken},
];

export function PeriodSwitcher({value, onChange, style}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Segmented
        label={PERIODS.period}
        options={OPTIONS}
        value={value.preset in PERIODS.quick ? value.preset : OTHER}
        style={style}
        onChange={preset =>
          preset === OTHER ? setOpen(true) : onChange({preset})
        }
      />
      {isOpen && (
        <PeriodSheet
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
