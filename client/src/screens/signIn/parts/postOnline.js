import {onlineManager} from '@tanstack/react-query';
import {SIGN_IN} from '../../../constants/strings/accounts';
import {api} from '../../../services/api';

// Offline, a step of signing in is refused before any call is made.
export async function postOnline(path, body) {
  if (!onlineManager.isOnline()) {
    throw new Error(SIGN_IN.offline);
  }
  return api.post(path, body);
}
