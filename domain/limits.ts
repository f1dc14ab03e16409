export const MEGABYTE = 1e6;
export const GIGABYTE = 1e9;

export const MAX_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_CAPTION_LENGTH = 300;

export const MAX_SHIRT_NUMBER = 99;
export const MAX_SCORE = 99;
export const MIN_RATING = 1;
export const MAX_RATING = 10;
export const RATING_STEP = 0.5;

export const MAX_MINUTES_PLAYED = 150;
export const EXTRA_TIME_MINUTES = 10;
export const MAX_ACTION_MINUTE = MAX_MINUTES_PLAYED + EXTRA_TIME_MINUTES;
export const MAX_ACTIONS_PER_GAME = 2000;
/** Present and removed actions together. Keeps a game document under Firestore's 1 MiB. */
export const MAX_ACTION_IDS_PER_GAME = 4000;
export const MAX_PLAYERS_PER_MATCH = 40;

export const MAX_ATTACHMENTS_PER_ENTRY = 20;
export const MAX_PHOTO_BYTES = 20 * MEGABYTE;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_VIDEO_SECONDS = 180;

export const MAX_OPERATIONS_PER_PUSH = 500;
export const MAX_DOCUMENTS_PER_PUSH = 50;
/** The total length of `laterActions` in the operations of one push. */
export const MAX_LATER_ACTIONS_PER_PUSH = 5000;
export const MAX_PULL_PAGE_BYTES = 1.5 * MEGABYTE;
export const MAX_DOCUMENTS_PER_ACCOUNT = 200_000;
