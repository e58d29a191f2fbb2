import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to true when the user confirms and to false otherwise.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
