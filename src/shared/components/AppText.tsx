import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, typography, useColors } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const isDisplaySize = typography[variant].fontSize > typography.title.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isDisplaySize ? 1.4 : 2}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
