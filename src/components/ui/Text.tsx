import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getMaxFontScale, typography, type ColorName, type TextVariant } from '@/lib/theme';

import { MaxFontScaleContext } from './textScale';
import { useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(getMaxFontScale(variant), use(MaxFontScaleContext))}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
