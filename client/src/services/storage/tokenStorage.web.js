const KEY = 'sessionToken';

// Closing the tab leaves nothing on a shared computer.
export const tokenStorage = {
  read: async () => window.sessionStorage.getItem(KEY),
  write: async token => window.sessionStorage.setItem(KEY, token),
  clear: async () => window.sessionStorage.removeItem(KEY),
};
