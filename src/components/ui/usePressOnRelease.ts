/** On phones, `Pressable` calls `onPress` when the finger lifts, so no extra props are needed. */
export function usePressOnRelease(_onPress: () => void): object {
  return {};
}
