import type Ionicons from '@expo/vector-icons/Ionicons';
import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';

export interface Toast {
  message: string;
  icon?: keyof typeof Ionicons.glyphMap;
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (toast: Toast) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
