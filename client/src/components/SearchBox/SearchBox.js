import {MAX_CODE_LENGTH} from '../../../../common/limits.js';
import {STRINGS} from '../../constants/strings/shared';
import {SIZE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {IconButton} from '../Button/IconButton';
import {InputBox} from '../Field/Field';

export function SearchBox({label, value, onChangeText, ...props}) {
  return (
    <InputBox
      icon="magnify"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_CODE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={useStyles().box}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={STRINGS.clearSearch}
            color="muted"
            size={18}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  box: {minHeight: SIZE.touch + 2, backgroundColor: colors.card},
}));
