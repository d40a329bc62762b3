import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {STRINGS} from '../../constants/strings/shared';
import {FONTS, RADIUS, SIZE, SPACE, TYPE} from '../../constants/theme';
import {themedStyles, useColors} from '../../hooks/useTheme';
import {IconButton} from '../Button/IconButton';
import {Icon} from '../Icon/Icon';
import {Stack} from '../Stack/Stack';
import {Text} from '../Text/Text';

// The label above a control, and its error or hint below.
export function FieldFrame({label, error, hint, children}) {
  return (
    <Stack gap="xs">
      {label ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function InputBox({
  icon,
  trailing,
  invalid,
  boxStyle,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const ring = invalid ? colors.danger : colors.link;
  return (
    <View
      style={[
        styles.box,
        boxStyle,
        (isFocused || invalid) && {borderColor: ring},
        isFocused && {boxShadow: `0 0 0 1px ${ring}`},
      ]}>
      {icon && <Icon name={icon} color="muted" style={styles.icon} />}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function Field({label, error, hint, password, ...props}) {
  const [isShown, setShown] = useState(false);
  const passwordProps = password && {
    secureTextEntry: !isShown,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        label={isShown ? STRINGS.hidePassword : STRINGS.showPassword}
        color="muted"
        size={20}
        onPress={() => setShown(!isShown)}
      />
    ),
  };
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        {...passwordProps}
        {...props}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.field,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  icon: {marginLeft: SPACE.md},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: FONTS.regular,
    fontSize: TYPE.section.fontSize,
    color: colors.ink,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: SPACE.md,
    textAlignVertical: 'top',
  },
}));
