import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../useAppNavigation';
import { useFirstDefined } from '../useFirstDefined';
import { useToast } from '../useToast';

/** Closes the screen and shows `message` once the `record` that it was showing is deleted. Returns true from then on. */
export function useLeaveWhenDeleted(record: object | undefined, message: string): boolean {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isDeleted = useFirstDefined(record) !== undefined && record === undefined;

  const leaveScreen = useEffectEvent(() => {
    showToast(message);
    navigation.goBack();
  });
  useEffect(() => {
    if (isDeleted && isFocused) leaveScreen();
  }, [isDeleted, isFocused]);

  return isDeleted;
}
