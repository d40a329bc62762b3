import {StyleSheet, View} from 'react-native';
import {STRINGS} from '../../constants/strings/shared';
import {SIZE, SPACE} from '../../constants/theme';
import {useLayout, useMeasuredWidth} from '../../hooks/useLayout';
import {IconButton} from '../Button/IconButton';
import {Text} from '../Text/Text';

export function PageHeader({title, action, onBack, style}) {
  const {isWide} = useLayout();
  // Both sides are as wide as the action, which centres a title that fits.
  const [actionWidth, onLayout] = useMeasuredWidth();
  return (
    <View style={[styles.header, style, isWide ? styles.wide : styles.narrow]}>
      <View
        style={
          !isWide && [styles.side, styles.balance, {maxWidth: actionWidth}]
        }>
        {onBack && (
          <IconButton
            icon="chevron-left"
            size={28}
            label={STRINGS.back}
            style={isWide && styles.wideBack}
            onPress={onBack}
          />
        )}
      </View>
      <Text
        variant={isWide ? 'hero' : 'header'}
        heading={1}
        numberOfLines={2}
        align={isWide ? undefined : 'center'}
        style={styles.title}>
        {title}
      </Text>
      <View style={[styles.actions, styles.side]} onLayout={onLayout}>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  narrow: {minHeight: SIZE.control, paddingHorizontal: SPACE.xs},
  wide: {minHeight: 80},
  side: {minWidth: SIZE.touch},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  balance: {flexGrow: 1000},
  title: {flexGrow: 1, flexShrink: 1},
  wideBack: {marginLeft: -SPACE.md},
});
