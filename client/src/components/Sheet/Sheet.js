import {ScrollView, View} from 'react-native';
import {STRINGS} from '../../constants/strings/shared';
import {SPACE} from '../../constants/theme';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {IconButton} from '../Button/IconButton';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Overlay} from './Overlay';
import {useConfirm} from './useConfirm';

// Open for as long as it is rendered. `dirty` asks before closing, `flush`
// suits rows, and `list` gives a tall panel to children that scroll themselves.
export function Sheet({
  title,
  action,
  footer,
  dirty,
  flush,
  list,
  onClose,
  children,
}) {
  const styles = useStyles();
  const {isWide} = useLayout();
  const {confirm, dialog} = useConfirm();
  const close = async () => {
    if (!dirty || (await confirm(STRINGS.discard))) {
      onClose();
    }
  };
  return (
    <Overlay label={title} centered={isWide} tall={list} onClose={close}>
      <Row style={styles.header}>
        <Text
          variant="header"
          heading={2}
          numberOfLines={3}
          style={styles.fill}>
          {title}
        </Text>
        {action}
        <IconButton icon="close" label={STRINGS.close} onPress={close} />
      </Row>
      {list ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, !flush && styles.padded]}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {dialog}
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  header: {padding: SPACE.sm, paddingLeft: SPACE.lg},
  fill: {flex: 1},
  body: {paddingBottom: SPACE.lg},
  padded: {paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.lg},
  footer: {
    padding: SPACE.lg,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
