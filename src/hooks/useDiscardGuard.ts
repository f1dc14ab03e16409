import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

interface DiscardGuard {
  /** Turns the guard off. Call it after a save or delete, before navigating away. */
  allowLeave: () => void;
}

/** Asks for confirmation before the screen is removed, by any button or gesture, while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const shouldLeave =
      isLeaveAllowedRef.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      }));
    if (shouldLeave) navigation.dispatch(action);
  }

  function allowLeave(): void {
    isLeaveAllowedRef.current = true;
  }

  usePreventRemove(isDirty, ({ data }) => void confirmRemoval(data.action));

  return { allowLeave };
}
