import {createContext, useContext} from 'react';

export const OfflineContext = createContext(null);

// {isOffline, deviceCache}. A server that does not answer counts as offline.
export const useOffline = () => useContext(OfflineContext);
