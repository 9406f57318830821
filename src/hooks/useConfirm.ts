import { createContext, use } from 'react';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | undefined>(undefined);

/** Do not call the result while a Sheet is open or closing: iOS drops the second modal. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm was called outside ConfirmProvider');
  return requestConfirmation;
}
