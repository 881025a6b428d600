import {createContext} from 'react';

/** Non-null inside a sheet. */
export const SheetContext = createContext<{
  title: string;
  onClose: () => void;
} | null>(null);
