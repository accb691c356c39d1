import { createContext } from 'react';

/** The height, in dp, that the screen's footer covers above an open keyboard. */
export const FooterHeightContext = createContext(0);
