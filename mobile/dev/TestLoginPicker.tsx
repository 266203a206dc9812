import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet, Button } from '../src/components/ui';
import { useRuntime } from '../src/hooks/useRuntime';
import { useSession } from '../src/hooks/useSession';

interface TestLogin {
  name: string;
  email: string;
}

/** Signs in as a member of the demo family with one tap. */
export function TestLoginPicker(): ReactNode {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const isSignedIn = useSession((session) => session.account !== null);
  const [isOpen, setIsOpen] = useState(false);
  const { data: logins = [] } = useQuery({
    queryKey: ['testLogins'],
    queryFn: async () => (await axios.get<{ items: TestLogin[] }>(`${runtime.serverUrl}/dev/logins`)).data.items,
    enabled: !isSignedIn,
  });

  async function signInAs(email: string): Promise<void> {
    const { data } = await axios.post<{ token: string }>(`${runtime.serverUrl}/dev/sessions`, { email });
    await runtime.signIn(data.token);
  }

  if (isSignedIn || logins.length === 0) return null;
  return (
    <View style={styles.overlay}>
      <Portal.Host>
        <View style={[styles.corner, { top: insets.top + 6 }]}>
          <Button label="Demo" icon="zap" variant="celebration" size="small" onPress={() => setIsOpen(true)} />
          <ActionSheet
            title="Sign in to the demo family as"
            isOpen={isOpen}
            onClose={() => setIsOpen(false)}
            actions={logins.map(({ name, email }) => ({
              label: name,
              icon: 'user',
              onPress: () => void signInAs(email),
            }))}
          />
        </View>
      </Portal.Host>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  corner: { position: 'absolute', right: 8 },
});
