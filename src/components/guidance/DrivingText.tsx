import { Text, type TextProps } from '@/components/ui';

/** The driving screen's text is already large, and must leave room for the map. */
const MAX_FONT_SCALE = 1.3;

export function DrivingText(props: TextProps) {
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
