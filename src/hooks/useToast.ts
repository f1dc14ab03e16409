import { useContext } from 'react';
import { ToastContext, type ShowToast } from '../context/FeedbackContext';

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside a ToastProvider.');
  return showToast;
}
