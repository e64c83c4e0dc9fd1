import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);
export const ToastMessageContext = createContext(null);

/** Returns `showToast(message)`, for a brief confirmation that outlives the current screen. */
export function useToast() {
  return useContext(ToastContext);
}
