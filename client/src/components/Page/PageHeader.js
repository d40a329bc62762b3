import {StyleSheet, View} from 'react-native';
import {STRINGS} from '../../constants/strings/shared';
import {SIZE, SPACE} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';
import {IconButton} from '../Button/IconButton';
import {Text} from '../Text/Text';

export function PageHeader({title, action, onBack, style}) {
  const {isWide} = useLayout();
  return (
    <View style={[styles.header, style, isWide ? styles.wide : styles.narrow]}>
      <View style={!isWide && styles.side}>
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
        style={isWide ? styles.wideTitle : styles.title}>
        {title}
      </Text>
      <View style={[styles.actions, !isWide && styles.side]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  narrow: {minHeight: SIZE.control, paddingHorizontal: SPACE.xs},
  wide: {minHeight: 80},
  side: {flexGrow: 1, flexShrink: 0, flexBasis: SIZE.touch},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  title: {flexShrink: 1, maxWidth: '54%'},
  wideTitle: {flex: 1},
  wideBack: {marginLeft: -SPACE.md},
});
