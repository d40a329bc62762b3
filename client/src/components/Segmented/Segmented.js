import {View} from 'react-native';
import {RADIUS, SIZE, SPACE, cardSurface} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

// `options` are {value, label}, with a longer `spoken` name where it helps.
export function Segmented({label, options, value, onChange, style}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.spoken ?? option.label}
            aria-checked={isChosen}
            style={styles.target}
            onPress={() => onChange(option.value)}>
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text
                variant="strong"
                color={isChosen ? 'ink' : 'muted'}
                align="center"
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    backgroundColor: colors.track,
  },
  target: {
    flexGrow: 1,
    minHeight: SIZE.touch,
    padding: 3,
    borderRadius: RADIUS.field,
  },
  segment: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs},
  chosen: {
    ...cardSurface(colors),
    backgroundColor: colors.thumb,
    borderRadius: RADIUS.chip,
  },
  label: {fontSize: 13},
}));
