/** On phones the native stack moves the screen reader's and the keyboard's focus between screens. */
export { Fragment as ScreenFocus } from 'react';
