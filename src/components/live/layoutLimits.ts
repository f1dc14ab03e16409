/** Live log never scrolls, so text around the action buttons grows less than elsewhere, leaving them their height. */
export const MAX_CHROME_FONT_SCALE = 1.2;
