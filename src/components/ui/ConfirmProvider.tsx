import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmContext, type ConfirmOptions } from '../../context/FeedbackContext';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmProviderProps {
  children: ReactNode;
}

export function ConfirmProvider({ children }: ConfirmProviderProps): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  function openDialog(nextOptions: ConfirmOptions): Promise<boolean> {
    // A new request cancels an unanswered one, so that a double tap cannot confirm twice.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function closeDialog(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={openDialog}>
      {children}
      {options && <ConfirmDialog {...options} onAnswer={closeDialog} />}
    </ConfirmContext>
  );
}
