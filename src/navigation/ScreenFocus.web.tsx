import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type FocusEvent, type ReactElement, type ReactNode } from 'react';

function focusHeading(container: HTMLElement): void {
  const heading = container.querySelector('h1');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

function isFocusLost(): boolean {
  return document.activeElement === document.body || !document.activeElement?.checkVisibility();
}

interface ScreenFocusProps {
  children: ReactNode;
}

/**
 * A browser drops the keyboard focus when its screen is hidden or removed. This gives it to the screen that is shown:
 * to the control that last had it there, or else to the heading.
 */
export function ScreenFocus({ children }: ScreenFocusProps): ReactElement {
  const isScreenShown = useIsFocused();
  const containerRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isScreenShown) return;
    // By the next frame the previous screen is hidden, and a field with `autoFocus` has taken the focus.
    const frameId = requestAnimationFrame(() => {
      if (isFocusLost()) lastFocusedRef.current?.focus({ preventScroll: true });
      if (isFocusLost() && containerRef.current) focusHeading(containerRef.current);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isScreenShown]);

  function recordFocus({ currentTarget, target }: FocusEvent<HTMLElement>): void {
    // React also bubbles events from a sheet, whose elements are outside the container.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  return (
    <div ref={containerRef} onFocus={recordFocus} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
