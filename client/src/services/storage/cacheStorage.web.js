const PREFIX = 'cache:';

// Closing the tab leaves nothing on a shared computer.
export const cacheStorage = {
  keys: async () =>
    Object.keys(window.sessionStorage)
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length)),
  read: async key => window.sessionStorage.getItem(PREFIX + key),
  write: async (key, text) => window.sessionStorage.setItem(PREFIX + key, text),
  remove: async key => window.sessionStorage.removeItem(PREFIX + key),
};
