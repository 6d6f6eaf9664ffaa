import { createContext, type ReactNode } from 'react';

/** A banner that every screen shows below the status bar, and every sheet at its top. */
export const NoticeContext = createContext<ReactNode>(null);
