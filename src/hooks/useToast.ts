import { use } from 'react';
import { ToastContext, type ShowToast } from '../context/FeedbackContext';

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}
