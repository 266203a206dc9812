import type { ReactNode } from 'react';
import { View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, useTheme } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** If true, the view fills its parent's remaining space. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...props }: LayoutProps): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
