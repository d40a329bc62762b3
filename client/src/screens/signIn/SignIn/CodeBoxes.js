import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {CODE_DIGITS} from '../../../../../common/signIn.js';
import {Row, Text} from '../../../components';
import {CODE} from '../../../constants/strings/accounts';
import {RADIUS, SIZE, TYPE} from '../../../constants/theme';
import {themedStyles} from '../../../hooks/useTheme';

const PLACES = [...Array(CODE_DIGITS).keys()];

// A whole code pasted after a few typed digits replaces them.
const digitsOf = (text, before) => {
  const digits = text.replace(/\D/g, '');
  return digits.length === before.length + CODE_DIGITS
    ? digits.slice(before.length)
    : digits.slice(0, CODE_DIGITS);
};

// One unseen field lies over the boxes, so paste, autofill, Backspace and screen
// readers all work as they do in any field.
export function CodeBoxes({value, invalid, onChange, ...props}) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const activePlace = isFocused && Math.min(value.length, CODE_DIGITS - 1);
  return (
    <View>
      <Row aria-hidden>
        {PLACES.map(place => (
          <View
            key={place}
            style={[
              styles.box,
              invalid && styles.invalid,
              place === activePlace && styles.active,
            ]}>
            <Text variant="hero" digits maxFontSizeMultiplier={1.5}>
              {value[place]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={CODE.label}
        aria-invalid={invalid}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={text => onChange(digitsOf(text, value))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flex: 1,
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  invalid: {borderColor: colors.danger},
  active: {borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}`},
  // iOS gives no touches to a view with no opacity at all.
  input: {
    opacity: 0.02,
    color: colors.transparent,
    fontSize: TYPE.section.fontSize,
  },
}));
