import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text, type IconName } from '../ui';

/** One fact after its icon. Renders nothing without text. */
export function DetailLine({ icon, text }: { icon: IconName; text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Row align="flex-start">
      <View style={{ marginTop: 3 }}>
        <Icon name={icon} size={17} color="textMuted" />
      </View>
      <Text selectable color="textMuted">
        {text}
      </Text>
    </Row>
  );
}
