import {StyleSheet, View} from 'react-native';
import {TEAM_STRINGS} from '../../constants/strings/team';
import {RADIUS, SIZE} from '../../constants/theme';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {FitText, Text, Touchable} from '../index';

// With large text, a row of them wraps at this width.
const LEAST_WIDTH = 72;

// A figure under its label. With `onPress` it is a link, and a screen reader
// adds `purpose` to its visible text.
export function Stat({
  swatch,
  label,
  note,
  value,
  short,
  purpose,
  align,
  style,
  onPress,
}) {
  const {fontScale} = useLayout();
  const visible = [label, value, note].filter(Boolean).join(' ');
  const Frame = onPress ? Touchable : View;
  const caption = text =>
    text ? (
      <Text variant="caption" color="muted" align={align}>
        {text}
      </Text>
    ) : null;
  return (
    <Frame
      style={[
        styles.stat,
        label && [styles.labelled, {minWidth: LEAST_WIDTH * fontScale}],
        style,
      ]}
      {...(onPress && {
        label: `${visible}, ${purpose}`,
        onPress: () => onPress(),
      })}>
      {swatch}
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
export function SalesStat({cents, of, ...props}) {
  const format = useFormat();

  return (
    <Stat
      value={format.money(cents)}
      short={format.shortMoney(cents)}
      purpose={TEAM_STRINGS.linesOf(of)}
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
  // Figures in a row stay level when one label takes two lines.
  labelled: {alignSelf: 'flex-end'},
});
