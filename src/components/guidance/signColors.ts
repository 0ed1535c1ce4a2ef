/** The colours of US road signs, which are the same by day and by night. */
export const SIGN_COLORS = {
  white: '#FFFFFF',
  black: '#111412',
  warningYellow: '#FFCC33',
  guideGreen: '#0B6B45',
  interstateBlue: '#1B4F9C',
  red: '#C62F26',
};
