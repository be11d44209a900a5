// firestore.rules repeats the limits of client-written fields, because rules cannot import.

export const MAX_BAND_NAME_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const INVITE_CODE_LENGTH = 6;

export const MAX_TITLE_LENGTH = 200;
export const MAX_LABEL_LENGTH = 100;
/** Song.notes, Setlist.notes and the private note. */
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_ITEM_NOTE_LENGTH = 500;
export const MIN_BPM = 20;
export const MAX_BPM = 300;
export const MAX_CAPO = 11;
export const MAX_TRANSPOSE = 11;
export const MAX_SECTION_REPEAT = 8;
export const MAX_DURATION_SEC = 2 * 60 * 60;
export const MAX_CHART_LENGTH = 100_000;
export const MAX_SECTIONS_BYTES = 200_000;

export const MAX_SETLIST_ITEM_COUNT = 300;
export const MAX_BREAK_MIN = 180;

export const MAX_REQUEST_SONG_LENGTH = 80;
export const MAX_GUEST_NAME_LENGTH = 30;
export const MAX_POLL_QUESTION_LENGTH = 120;
/** Fits any song title. */
export const MAX_POLL_OPTION_LENGTH = 200;
export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 4;
export const MIN_TIP_AMOUNT = 1;
export const MAX_TIP_AMOUNT = 500;

export const MAX_RECENT_MUTATION_COUNT = 20;
