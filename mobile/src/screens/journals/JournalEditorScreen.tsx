import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIMITS } from '../../api/limits.generated';
import { EditorToolbar } from '../../components/journals/EditorToolbar';
import { VisibilityField } from '../../components/journals/VisibilityField';
import { Divider, HeaderAction, Notice, Screen, Stack, TextField } from '../../components/ui';
import { PendingTag } from '../../components/writes/PendingTag';
import { useJournalEditor } from '../../hooks/journals/useJournalEditor';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import type { EditorSelection, RichTextEditorHandle } from '../../services/RichTextEditor';
import { sizes, spacing, useTheme } from '../../theme';
import { buildEditorCss } from '../../utils/journals';

export function JournalEditorScreen({ route, navigation }: ScreenProps<'JournalEditor'>): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const { RichTextEditor } = useServices();
  const { template, journal } = route.params;
  const { journalId, initialHtml, content, update, status, isBodyTooLong } = useJournalEditor(template, journal);
  const editorRef = useRef<RichTextEditorHandle>(null);
  const [selection, setSelection] = useState<EditorSelection>({ activeFormats: [], canSetLink: false });
  const keyboardOverlap = Math.max(0, useKeyboardState((keyboard) => keyboard.height) - useSafeAreaInsets().bottom);

  return (
    <Screen
      layout="fixed"
      background="surface"
      title={t(`journals.statuses.${status}`)}
      headerRight={<HeaderAction label={t('common.done')} onPress={() => navigation.goBack()} />}
      footer={<EditorToolbar editorRef={editorRef} selection={selection} />}
    >
      <Stack grow gap="none" style={{ paddingBottom: keyboardOverlap }}>
        <Stack gap="sm" style={styles.details}>
          {status === 'refused' && journalId && <PendingTag resourceId={journalId} />}
          {isBodyTooLong && (
            <Notice
              tone="danger"
              icon="alert-circle"
              message={t('journals.tooLong', { limit: LIMITS.journalHtmlLength })}
            />
          )}
          <TextField
            label={t('journals.titleLabel')}
            placeholder={t(`journals.titlePlaceholders.${template}`)}
            isLabelHidden
            isBorderless
            textVariant="heading"
            style={styles.title}
            limit={LIMITS.titleLength}
            value={content.title}
            onChangeText={(title) => update({ title })}
          />
          {keyboardOverlap === 0 && (
            <VisibilityField journalId={journalId} value={content.visibility} onChange={update} />
          )}
        </Stack>
        <Divider />
        <RichTextEditor
          ref={editorRef}
          label={t('journals.bodyLabel')}
          initialHtml={initialHtml}
          css={buildEditorCss(theme, fontScale, t('journals.bodyPlaceholder'))}
          onChange={(bodyHtml) => update({ bodyHtml })}
          onSelectionChange={setSelection}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  title: { minHeight: sizes.touchTarget },
});
