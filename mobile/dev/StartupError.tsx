import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

/** Uses no theme or translation, because the app's providers need the runtime that failed to start. */
export function StartupError({ error }: { error: Error }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.heading}>
        Linden could not start
      </Text>
      <Text selectable>{error.message}</Text>
      <Text>If Expo Go lacks a native module, use a development build: see docs/releasing.md.</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, padding: 24, backgroundColor: 'white' },
  heading: { fontSize: 22, fontWeight: 'bold' },
});
