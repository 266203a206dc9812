import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal, Snackbar } from 'react-native-paper';
import { FeedbackContext, type Feedback, type Confirmation } from '../../hooks/useFeedback';
import { describeError } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
const TOAST_BOTTOM_OFFSET = 72;

function ConfirmationDialog({
  confirmation,
  onAnswer,
}: {
  confirmation: Confirmation;
  onAnswer(isConfirmed: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // `Dialog` has no keyboard avoidance, so the keyboard would cover its buttons.
  useEffect(() => void KeyboardController.dismiss(), []);

  return (
    <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
      <ScrollView role="alertdialog" aria-label={confirmation.title} contentContainerStyle={styles.dialogContent}>
        <Text variant="heading">{confirmation.title}</Text>
        {confirmation.message ? <Text color="textMuted">{confirmation.message}</Text> : null}
        <Button
          label={confirmation.confirmLabel}
          variant={confirmation.isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button
          label={confirmation.cancelLabel ?? t('common.cancel')}
          variant="outline"
          onPress={() => onAnswer(false)}
        />
      </ScrollView>
    </Dialog>
  );
}

function Toast({ message, onDismiss }: { message: string; onDismiss(): void }): ReactNode {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <Snackbar
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: TOAST_BOTTOM_OFFSET + keyboardHeight, pointerEvents: 'none' }}
      style={styles.toast}
    >
      <Text variant="label" color="surface">
        {message}
      </Text>
    </Snackbar>
  );
}

/** Render it above `PaperProvider`, so that portal content can call `useFeedback`, and render `outlet` below it. */
export function FeedbackProvider({ children }: { children(outlet: ReactNode): ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [prompt, setPrompt] = useState<{ confirmation: Confirmation; resolve(isConfirmed: boolean): void }>();
  const [toast, setToast] = useState<string>();
  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (confirmation) => new Promise((resolve) => setPrompt({ confirmation, resolve })),
      showToast: setToast,
      showError: (error) => setToast(describeError(t, error)),
    }),
    [t],
  );

  function answerPrompt(isConfirmed: boolean): void {
    setPrompt(undefined);
    prompt?.resolve(isConfirmed);
  }

  const outlet = (
    <>
      {prompt && (
        <Portal>
          <ConfirmationDialog confirmation={prompt.confirmation} onAnswer={answerPrompt} />
        </Portal>
      )}
      {toast !== undefined && (
        <Portal>
          <Toast key={toast} message={toast} onDismiss={() => setToast(undefined)} />
        </Portal>
      )}
    </>
  );
  return <FeedbackContext value={feedback}>{children(outlet)}</FeedbackContext>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: { maxHeight: '90%', borderRadius: 24, backgroundColor: colors.surface },
  dialogContent: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  toast: { borderRadius: radii.tile },
}));
