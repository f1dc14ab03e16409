import type { Role } from 'react-native';

/** Phones activate every focused control from a hardware keyboard, so no extra props are needed. */
export function getSpaceKeyProps(_role: Role, _onPress: (() => void) | undefined): object {
  return {};
}
