import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import { spacing } from '../../theme';
import { PendingTag } from './PendingTag';

/** Renders `children`, a `ListRow`, above the `PendingTag` of `resourceId`. */
export function PendingRow({ resourceId, children }: { resourceId: string; children: ReactNode }): ReactNode {
  const isPending = usePendingWrite(resourceId) !== undefined;
  return (
    <View>
      {children}
      {isPending && (
        <View style={styles.tag}>
          <PendingTag resourceId={resourceId} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tag: { paddingHorizontal: spacing.card, paddingBottom: spacing.md } });
