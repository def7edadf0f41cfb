import { createContext } from 'react';

/** Null outside a sheet. */
export const SheetStatusContext = createContext<'opening' | 'shown' | null>(null);
