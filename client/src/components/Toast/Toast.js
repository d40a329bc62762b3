import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import NativeToast from 'react-native-toast-message';
import {SIZE, SPACE, cardSurface} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {Banner} from '../Banner/Banner';

export const showToast = (message, tone = 'positive') =>
  NativeToast.show({type: 'success', text1: message, props: {tone}});

function ToastCard({isVisible, text1, props}) {
  const styles = useStyles();
  return (
    isVisible && (
      <View style={styles.toast}>
        <Banner message={text1} tone={props.tone} />
      </View>
    )
  );
}

const CONFIG = {success: toast => <ToastCard {...toast} />};

export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return <NativeToast config={CONFIG} topOffset={top + SIZE.control} />;
}

const useStyles = themedStyles(colors => ({
  toast: {
    ...cardSurface(colors),
    width: '90%',
    maxWidth: SIZE.sheet - 2 * SPACE.xl,
  },
}));
