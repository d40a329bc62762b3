import {useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {STRINGS} from '../../constants/strings/shared';
import {useConfirm} from './useConfirm';

function askBeforeUnload() {
  const ask = event => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

// Asks before a screen with unsaved input is left. Render `dialog`, and call
// `allowLeaving` once the input is saved.
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const {confirm, dialog} = useConfirm();
  const isAllowed = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isAllowed.current || (await confirm(STRINGS.discard))) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(
    () => (isDirty && Platform.OS === 'web' ? askBeforeUnload() : undefined),
    [isDirty],
  );

  return {
    dialog,
    allowLeaving() {
      isAllowed.current = true;
    },
  };
}
