import {View} from 'react-native';
import {RADIUS, SPACE} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {Row, Stack} from '../Stack/Stack';
import {FitText} from '../Text/FitText';
import {Text} from '../Text/Text';
import {FigureSurface} from './FigureSurface';

const WIDE_FIGURE_SIZE = 32;

export function HeroCard({
  icon,
  title,
  caption,
  value,
  pill,
  pillIcon,
  onPress,
  children,
}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  return (
    <FigureSurface style={styles.card} onPress={onPress}>
      <Stack gap="xs">
        <Row>
          <Icon name={icon} color="onSolid" />
          <Text variant="strong" color="onSolid" style={styles.title}>
            {title}
          </Text>
          {onPress && <Icon name="chevron-right" color="onSolid" />}
        </Row>
        <Text variant="caption" color="onSolid">
          {caption}
        </Text>
      </Stack>
      <Stack gap="sm">
        <FitText
          variant="hero"
          color="onSolid"
          size={isWide ? WIDE_FIGURE_SIZE : undefined}>
          {value}
        </FitText>
        {pill ? (
          <View style={styles.pill}>
            {isWide && pillIcon && (
              <Icon name={pillIcon} size={14} color="onSolid" />
            )}
            <Text variant="label" color="onSolid" style={styles.pillText}>
              {pill}
            </Text>
          </View>
        ) : null}
        {children}
      </Stack>
    </FigureSurface>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    padding: SPACE.lg,
    gap: SPACE.sm,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 16px ${colors.glow}`,
  },
  title: {flex: 1},
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.onSolidVeil,
  },
  pillText: {flexShrink: 1},
}));
