/** The FlashList of a screen that another screen can cover. On phones a covered screen keeps its layout. */
export { FlashList as ScreenList } from '@shopify/flash-list';
