import { createContext } from 'react';

/** Limits how far the system's text size enlarges every `Text` in an area that cannot scroll. */
export const MaxFontScaleContext = createContext(Infinity);
