import {View} from 'react-native';
import {themedStyles, useColors} from '../../hooks/useTheme';

const clamp = percent => Math.max(0, Math.min(100, percent));

// `percent` and `marker` run from 0 to 100, and `color` names a chart colour.
// Without a `label` it only decorates a figure that is written beside it.
export function ProgressBar({percent, marker, color = 'current', label}) {
  const styles = useStyles();
  const backgroundColor = useColors().chart[color];
  const spoken = label && {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(clamp(percent)),
  };
  return (
    <View style={styles.track} {...spoken}>
      <View
        style={[styles.fill, {width: `${clamp(percent)}%`, backgroundColor}]}
      />
      {marker !== undefined && (
        <View style={[styles.marker, {left: `${clamp(marker)}%`}]} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {height: 6, borderRadius: 3, backgroundColor: colors.track},
  fill: {height: 6, borderRadius: 3},
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.ink,
  },
}));
