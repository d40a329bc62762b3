import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('reportCache');

export const cacheStorage = {
  keys: () => storage.getAllKeys(),
  read: key => storage.getItem(key),
  write: (key, text) => storage.setItem(key, text),
  remove: key => storage.removeItem(key),
};
