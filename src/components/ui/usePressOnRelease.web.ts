import { useRef, type PointerEvent, type TouchEvent } from 'react';

function isInsideTarget({ clientX, clientY, currentTarget }: PointerEvent): boolean {
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return clientX >= left && clientX <= right && clientY >= top && clientY <= bottom;
}

/**
 * Returns props that call `onPress` when the finger lifts, as on phones. react-native-web waits for the click, which
 * comes later, and never after a touch that slid. The control needs `touchAction: 'pinch-zoom'`, or a slide is a pan.
 */
export function usePressOnRelease(onPress: () => void): object {
  const isReleasedInsideRef = useRef(false);
  return {
    onPointerUp(event: PointerEvent): void {
      isReleasedInsideRef.current = isInsideTarget(event);
    },
    onPointerCancel(): void {
      isReleasedInsideRef.current = false;
    },
    onTouchEnd(event: TouchEvent): void {
      if (!isReleasedInsideRef.current) return;
      // Suppresses the click, which would call `onPress` again. No click follows an event that is not cancelable.
      if (event.cancelable) event.preventDefault();
      onPress();
    },
  };
}
