/** Fills for white text, the same in both themes. Each applies from its rating upwards. */
const RATING_COLORS = [
  { minRating: 1, color: '#B3261E' },
  { minRating: 3, color: '#9A6700' },
  { minRating: 4, color: '#4B7B16' },
  { minRating: 4.5, color: '#087A4C' },
] as const;

const UNRATED_COLOR = '#69726C';
export const STAR_COLOR = '#E9A21B';

export function getRatingColor(rating: number | null): string {
  const steps = RATING_COLORS.filter(({ minRating }) => rating !== null && rating >= minRating);
  return steps.at(-1)?.color ?? UNRATED_COLOR;
}

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}
