import { createContext } from 'react';

/** False inside a sheet that is still sliding in. Android shows no keyboard for a field focused that early. */
export const CanFocusContext = createContext(true);
