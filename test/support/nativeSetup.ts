import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';
import { Animated } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// The first render of a file also transforms React Native's lazily required modules.
configure({ asyncUtilTimeout: 10_000 });
jest.setTimeout(120_000);

// The tab transition and the date picker's slide set state from timers, which can fire outside `act`.
const idleAnimation = { start: jest.fn(), stop: jest.fn(), reset: jest.fn() };
jest.spyOn(Animated, 'parallel').mockReturnValue(idleAnimation);
jest.spyOn(Animated, 'timing').mockReturnValue(idleAnimation);

// React Query's five-minute cache timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs) as unknown as NodeJS.Timeout,
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// FlashList's set-up mocks layout, but also swaps the list for `RecyclerView`, which 2.0.2 does not export.
jest.dontMock('@shopify/flash-list');

// `enableScreens` logs an error when it finds no native view manager.
jest.mock('react-native-screens', () => ({ ...jest.requireActual('react-native-screens'), enableScreens: jest.fn() }));

// jest-expo's own mock returns undefined from `randomUUID`.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-video', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const { useMemo } = jest.requireActual('react');

  /** A test plays the native side through `emit`. */
  function createPlayer(source: string) {
    const emitter = new EventEmitter();
    return {
      source,
      play: jest.fn(),
      pause: jest.fn(),
      seekBy: jest.fn(),
      emit: (eventName, payload) => void emitter.emit(eventName, payload),
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
    };
  }

  return {
    VideoView: 'VideoView',
    createVideoPlayer: jest.fn(),
    useVideoPlayer: (source: string) => useMemo(() => createPlayer(source), [source]),
  };
});
