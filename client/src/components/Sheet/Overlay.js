import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SIZE, SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {OutsideLists} from './OutsideLists';

// react-native-web drops the role of a Modal that another one covers.
const ALWAYS_A_DIALOG = Platform.OS === 'web' && {accessibilityRole: 'dialog'};

// A panel over a dimmed screen: centred, or rising from the bottom edge.
export function Overlay({label, centered, tall, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      {...ALWAYS_A_DIALOG}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[
            styles.stage,
            centered && styles.centeredStage,
            {paddingTop: insets.top + SPACE.xl},
          ]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <View
            style={[
              styles.panel,
              centered ? styles.centered : {paddingBottom: insets.bottom},
              tall && styles.tall,
            ]}>
            <OutsideLists>{children}</OutsideLists>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  stage: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  centeredStage: {justifyContent: 'center', padding: SPACE.xl},
  panel: {
    width: '100%',
    maxWidth: SIZE.sheet,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  centered: {borderRadius: RADIUS.hero},
  tall: {height: 680},
}));
