import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

const SurroundingStyle = createContext(null);

/** The flattened style of the nearest Text above, or that of body text when there is none. */
export function useTextStyle() {
  const { type, colors } = useTheme();
  return use(SurroundingStyle) ?? { ...type.body, color: colors.ink };
}

/** `variant` names a step of the type scale and `color` a palette colour; left out, they are inherited. */
export default function Text({ variant, color, style, ...props }) {
  const { type, colors } = useTheme();
  const surrounding = useTextStyle();
  const { fontFamily, fontSize, lineHeight } = surrounding;
  const own = StyleSheet.flatten([
    { fontFamily, fontSize, lineHeight, ...type[variant], color: colors[color] ?? surrounding.color },
    style,
  ]);

  return (
    <SurroundingStyle value={own}>
      <NativeText style={own} {...props} />
    </SurroundingStyle>
  );
}
