import {Text as NativeText, StyleSheet} from 'react-native';
import {TYPE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';

const styles = StyleSheet.create({
  ...TYPE,
  // A browser would otherwise let one long word push its neighbours out.
  words: {minWidth: 0},
  digits: {fontVariant: ['tabular-nums']},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});

const useInks = themedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors)
      .filter(([, color]) => typeof color === 'string')
      .map(([name, color]) => [name, {color}]),
  ),
);

// `heading` is a level, and `digits` lines figures up in columns.
export function Text({
  variant = 'body',
  color = 'ink',
  align,
  digits,
  heading,
  style,
  ...props
}) {
  const inks = useInks();
  return (
    <NativeText
      {...(heading && {role: 'heading', 'aria-level': heading})}
      style={[
        styles[variant],
        inks[color],
        styles[align],
        digits ? styles.digits : styles.words,
        style,
      ]}
      {...props}
    />
  );
}
