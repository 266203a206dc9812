import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import type { IconName } from '../../theme/icons';
import { InlineIcon, Row, Text } from '../ui';

/** Renders `icon` and `text` on one line. Returns null if `text` is empty. */
export function DetailLine({ icon, text }: { icon: IconName; text: string | undefined }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { lineHeight = 0 } = useTheme().typography.body;
  if (!text) return null;
  return (
    <Row align="flex-start">
      <View style={{ height: lineHeight * Math.min(fontScale, MAX_FONT_SCALE), justifyContent: 'center' }}>
        <InlineIcon name={icon} size={17} color="primary" />
      </View>
      <Text selectable>{text}</Text>
    </Row>
  );
}
