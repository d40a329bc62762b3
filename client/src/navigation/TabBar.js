import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {Icon, Text, Touchable} from '../components';
import {STRINGS} from '../constants/strings/shared';
import {RADIUS, SPACE} from '../constants/theme';
import {useSession} from '../hooks/useSession';
import {themedStyles} from '../hooks/useTheme';
import {tabsFor} from './screens';

const HOP = -5;
// Five labels share one row, so they grow less than other text.
const LABEL_GROWTH = 1.15;

function TabButton({tab, isActive, onPress}) {
  const styles = useStyles();
  const lift = useSharedValue(0);
  const lifted = useAnimatedStyle(() => ({
    transform: [{translateY: lift.get()}],
  }));
  useEffect(() => {
    if (isActive) {
      lift.set(withSequence(withTiming(HOP, {duration: 110}), withSpring(0)));
    }
  }, [isActive, lift]);
  const color = isActive ? 'link' : 'muted';
  return (
    <Touchable
      role="tab"
      label={tab.title}
      aria-selected={isActive}
      style={styles.tab}
      onPress={onPress}>
      <Animated.View
        style={[styles.square, isActive && styles.activeSquare, lifted]}>
        <Icon
          name={isActive ? tab.icon : `${tab.icon}-outline`}
          size={22}
          color={color}
        />
      </Animated.View>
      <Text
        variant={isActive ? 'label' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LABEL_GROWTH}>
        {tab.title}
      </Text>
    </Touchable>
  );
}

export function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const {user} = useSession();
  return (
    <View
      role="navigation"
      aria-label={STRINGS.mainMenu}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View role="tablist" style={styles.tabs}>
        {tabsFor(user).map(({name, tab}) => (
          <TabButton
            key={name}
            tab={tab}
            isActive={state.routes[state.index].name === name}
            onPress={() => navigation.navigate(name, undefined, {merge: true})}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.sm,
    paddingBottom: 6,
  },
  square: {
    width: 40,
    height: 32,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeSquare: {backgroundColor: colors.linkSoft},
}));
