import {createContext, useContext} from 'react';

export const SessionContext = createContext(null);

// The body of GET /me (user, company, today, sync…), which is also the calendar
// that presets need, with status, signIn, signOut, signOutReason and meQuery.
export const useSession = () => useContext(SessionContext);
