import { use } from 'react';
import { ConfirmContext, type Confirm } from '../context/FeedbackContext';

/** Returns a function that opens a dialog, and resolves to true only if the user confirms. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside ConfirmProvider');
  return confirm;
}
