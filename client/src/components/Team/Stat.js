import {StyleSheet, View} from 'react-native';
import {TEAM_STRINGS} from '../../constants/strings/team';
import {RADIUS, SIZE} from '../../constants/theme';
import {useFormat} from '../../hooks/useFormat';
import {FitText, Text, Touchable} from '../index';

// A figure under its label. With `onPress` it is a link, named by `spoken`.
export function Stat({
  label,
  note,
  value,
  short,
  spoken,
  align,
  style,
  onPress,
}) {
  const Frame = onPress ? Touchable : View;
  const caption = text =>
    text ? (
      <Text variant="caption" color="muted" align={align}>
        {text}
      </Text>
    ) : null;
  return (
    <Frame
      style={[styles.stat, style]}
      {...(onPress && {label: spoken, onPress: () => onPress()})}>
      {caption(label)}
      <FitText
        digits
        variant="strong"
        color={onPress ? 'link' : 'ink'}
        align={align}
        short={short}>
        {value}
      </FitText>
      {caption(note)}
    </Frame>
  );
}

// A sales figure, which opens its invoice lines. `of` says whose or which.
export function SalesStat({cents, label, of = label, ...props}) {
  const format = useFormat();
  const value = format.money(cents);
  return (
    <Stat
      label={label}
      value={value}
      short={format.shortMoney(cents)}
      spoken={TEAM_STRINGS.linesOf(of, value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  stat: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
});
