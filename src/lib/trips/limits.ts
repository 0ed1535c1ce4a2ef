// These mirror server/trips/limits.py.
export const MAX_STOP_COUNT = 50;
export const MAX_NAME_LENGTH = 80;
export const MAX_LABEL_LENGTH = 120;
export const MAX_NIGHTS = 365;
export const MAX_GPX_SIZE_BYTES = 10 * 1024 * 1024;
