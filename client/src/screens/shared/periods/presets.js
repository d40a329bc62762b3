import {PRESETS, resolvePeriod} from '../../../../../common/periods.js';
import {PERIODS} from '../../../constants/strings/reports';
import {BASELINES} from '../../../utils/comparePeriods';

// `periodB` is given for a comparison's period A, which may follow it.
export const periodOf = (spec, calendar, periodB) =>
  BASELINES[spec.preset]?.period(periodB) ?? resolvePeriod(spec, calendar);

export const presetLabel = ({preset}) =>
  (BASELINES[preset] ?? PRESETS[preset])?.label ?? PERIODS.custom;

export const presetsFor = periodB =>
  Object.keys({...(periodB && BASELINES), ...PRESETS});
