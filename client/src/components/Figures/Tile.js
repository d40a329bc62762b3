import {View} from 'react-native';
import {SPACE, TYPE, cardSurface} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles, useColors} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {FitText} from '../Text/FitText';
import {Text} from '../Text/Text';
import {FigureSurface} from './FigureSurface';

// `shortValue` stands in where `value` cannot fit. `note` needs a wide screen.
export function Tile({
  icon,
  label,
  value,
  shortValue,
  note,
  accent = 'purple',
  onPress,
}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  const backgroundColor = useColors().solid[accent];
  return (
    <FigureSurface
      style={[styles.tile, isWide && styles.roomy, {backgroundColor}]}
      onPress={onPress}>
      <View style={styles.disc}>
        <Icon name={icon} size={16} color="onSolid" />
      </View>
      <View>
        <Text variant={isWide ? 'body' : 'caption'} color="onSolid">
          {label}
        </Text>
        <FitText
          variant="strong"
          color="onSolid"
          size={isWide ? TYPE.hero.fontSize : undefined}
          short={shortValue}>
          {value}
        </FitText>
        {isWide && note ? (
          <Text variant="caption" color="onSolid">
            {note}
          </Text>
        ) : null}
      </View>
    </FigureSurface>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {...cardSurface(colors), padding: 10, gap: SPACE.xs},
  roomy: {padding: SPACE.lg},
  disc: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onSolidDisc,
  },
}));
