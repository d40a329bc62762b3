import {useMutation} from '@tanstack/react-query';
import {View} from 'react-native';
import {Banner, Button, Sheet, Text} from '../../../components';
import {LINK} from '../../../constants/strings/accounts';
import {STRINGS} from '../../../constants/strings/shared';
import {RADIUS, SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {themedStyles} from '../../../hooks/useTheme';
import {passOn} from '../../../services/links/passOn';

// The server keeps only the link's hash, so this is the one chance to copy it.
export function LinkSheet({account, onClose}) {
  const {name, email, hasPassword, invitation} = account;
  const {link, expiresAt, mailProblem} = invitation;
  const styles = useStyles();
  const format = useFormat();
  const passing = useMutation({mutationFn: () => passOn.send(link)});
  const doneTitle = passing.isSuccess && passOn.doneTitle;
  return (
    <Sheet
      title={hasPassword ? LINK.reset : LINK.invitation}
      onClose={onClose}
      footer={
        <>
          <Button
            title={doneTitle || passOn.title}
            icon={doneTitle ? 'check' : passOn.icon}
            variant="secondary"
            onPress={passing.mutate}
          />
          <Button title={STRINGS.done} onPress={onClose} />
        </>
      }>
      {mailProblem ? (
        <Banner tone="warning" message={LINK.notMailed(mailProblem, name)} />
      ) : (
        <Banner tone="positive" message={LINK.mailed(email)} />
      )}
      <View style={styles.link}>
        <Text selectable>{link}</Text>
      </View>
      <Text variant="caption" color="muted">
        {LINK.terms(format.dateTime(expiresAt))}
      </Text>
      {passing.isError && <Banner tone="negative" message={LINK.byHand} />}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  link: {
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
}));
