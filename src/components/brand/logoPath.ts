const BOOT =
  'M12 25Q12.4 20.5 16 23.5C23 30 32 30 38.5 21.5Q41.5 18 44.5 21.5C54 33 66 42 83 47C91 49.5 95 54 95 60Q95 68 86 68H14Q6 68 6 58C6 47 11 40 12 25Z';
const RULED_LINES = [
  'M21 39.5H46a2.75 2.75 0 0 1 0 5.5H21a2.75 2.75 0 0 1 0-5.5Z',
  'M21 52H68a2.75 2.75 0 0 1 0 5.5H21a2.75 2.75 0 0 1 0-5.5Z',
];
const STUDS = [11, 26, 58, 75].map((left) => `M${left} 71.5h11l-1.6 7q-.35 1.5-1.9 1.5h-4q-1.55 0-1.9-1.5Z`);

export const LOGO_VIEW_BOX = '0 0 100 100';

/** A football boot with two lines of notes cut out of it. Fill it with the even-odd rule. */
export const LOGO_PATH = [BOOT, ...RULED_LINES, ...STUDS].join('');
