import EncryptedStorage from 'react-native-encrypted-storage';

const KEY = 'sessionToken';

// Where the keystore fails, the token stays in memory alone: the user signs in
// again at the next start, and nothing is written unencrypted.
const withoutKeystore = () => null;

export const tokenStorage = {
  read: () => EncryptedStorage.getItem(KEY).catch(withoutKeystore),
  write: token => EncryptedStorage.setItem(KEY, token).catch(withoutKeystore),
  clear: () => EncryptedStorage.removeItem(KEY).catch(withoutKeystore),
};
