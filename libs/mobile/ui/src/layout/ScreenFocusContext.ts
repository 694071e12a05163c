import { createContext } from 'react';

/** False inside a screen that another one covers, as when a link arrives. Its sheets then close. */
export const ScreenFocusContext = createContext(true);
