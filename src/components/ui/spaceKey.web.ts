import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web activates only buttons with Space, whereas ARIA expects it of radios, checkboxes and tabs too. */
export function getSpaceKeyProps(role: Role, onPress: (() => void) | undefined): object {
  if (role === 'button' || role === 'link') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    },
  };
}
