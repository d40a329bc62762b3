import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {STRINGS} from '../../constants/strings/shared';
import {SIZE, SPACE} from '../../constants/theme';
import {useColors} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

// `action` is {title, onPress}.
export function EmptyState({
  icon = 'text-box-search-outline',
  message,
  hint,
  action,
}) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={56} color="border" />
      <Text variant="section" align="center">
        {message}
      </Text>
      {hint ? (
        <Text color="muted" align="center">
          {hint}
        </Text>
      ) : null}
      {action && (
        <Button variant="secondary" compact style={styles.action} {...action} />
      )}
    </View>
  );
}

export function Loading() {
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={STRINGS.loading}
        size="large"
        color={useColors().link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: SIZE.sheet,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 40,
  },
  action: {marginTop: SPACE.sm, maxWidth: '100%'},
});
