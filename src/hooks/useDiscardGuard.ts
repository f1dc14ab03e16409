import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

interface DiscardGuard {
  /** Turns the guard off. Call it after a save or delete, before navigating away. */
  allowLeave: () => void;
  /** Calls `saveChanges`, and closes the screen if it returns true. Returns whether it closed the screen. */
  saveAndCloseForm: (saveChanges: () => boolean) => boolean;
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

  function saveAndCloseForm(saveChanges: () => boolean): boolean {
    // The second tap of a double tap arrives while the screen is closing, and must not save again.
    if (!navigation.isFocused() || !saveChanges()) return false;
    allowLeave();
    navigation.goBack();
    return true;
  }

  usePreventRemove(isDirty, ({ data }) => void confirmRemoval(data.action));

  return { allowLeave, saveAndCloseForm };
}
