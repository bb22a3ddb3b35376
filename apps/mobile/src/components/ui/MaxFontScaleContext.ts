import { createContext } from 'react';

/** Limits the font scale of every `AppText` in an area that cannot scroll. Null means no limit. */
export const MaxFontScaleContext = createContext<number | null>(null);
