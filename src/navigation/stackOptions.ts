import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 the back swipe starts anywhere by default, and would cancel a sliding tap on Live log or a chart drag.
  fullScreenGestureEnabled: false,
};
