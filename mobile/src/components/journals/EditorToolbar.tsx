import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { usePhotoUpload } from '../../hooks/journals/useJournals';
import { usePickMedia } from '../../hooks/media/usePickMedia';
import { useFeedback } from '../../hooks/useFeedback';
import type { EditorSelection, RichTextEditorHandle, TextFormat } from '../../services/RichTextEditor';
import { createThemedStyles, radii, sizes, useTheme } from '../../theme';
import type { IconName } from '../../theme/icons';
import { parseWebAddress } from '../../utils/webAddresses';
import { Button, Icon, IconButton, Sheet, Text, TextField, Touchable } from '../ui';

interface EditorToolbarProps {
  editorRef: RefObject<RichTextEditorHandle | null>;
  selection: EditorSelection;
}

/** Feather has no icon for a numbered list or a quotation. */
const FORMAT_BUTTONS: { format: TextFormat; icon?: IconName; glyph?: string }[] = [
  { format: 'heading', icon: 'type' },
  { format: 'bold', icon: 'bold' },
  { format: 'italic', icon: 'italic' },
  { format: 'bulletList', icon: 'list' },
  { format: 'orderedList', glyph: '1.' },
  { format: 'quote', glyph: '“ ”' },
];

function LinkButton({ editorRef, selection }: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [address, setAddress] = useState<string>();
  const [error, setError] = useState<string>();

  function applyLink(): void {
    const url = address?.trim() ? parseWebAddress(address) : '';
    setError(url === undefined ? t('journals.invalidLink') : undefined);
    if (url === undefined) return;
    setAddress(undefined);
    editorRef.current?.setLink(url);
  }

  return (
    <>
      <IconButton
        icon="link"
        label={t('journals.link')}
        onPress={() => (selection.canSetLink ? setAddress('') : showToast(t('journals.selectFirst')))}
      />
      <Sheet title={t('journals.link')} isOpen={address !== undefined} onClose={() => setAddress(undefined)}>
        <TextField
          label={t('journals.linkAddress')}
          hint={t('journals.linkHint')}
          error={error}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={address ?? ''}
          onChangeText={setAddress}
        />
        <Button label={t('journals.applyLink')} onPress={applyLink} />
      </Sheet>
    </>
  );
}

function PhotoButton({ editorRef }: Pick<EditorToolbarProps, 'editorRef'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { showError } = useFeedback();
  const pickMedia = usePickMedia();
  const upload = usePhotoUpload();

  async function insertPhoto(): Promise<void> {
    const [file] = await pickMedia({ source: 'library', kinds: ['photo'], limit: 1 });
    if (file) upload.mutate(file, { onSuccess: (url) => editorRef.current?.insertImage(url), onError: showError });
  }

  if (upload.isPending)
    return <ActivityIndicator aria-label={t('journals.addingPhoto')} color={colors.primary} style={styles.button} />;
  return <IconButton icon="image" label={t('journals.addPhoto')} onPress={insertPhoto} />;
}

export function EditorToolbar({ editorRef, selection }: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.toolbar}>
      <PhotoButton editorRef={editorRef} />
      {FORMAT_BUTTONS.map(({ format, icon, glyph }) => {
        const isActive = selection.activeFormats.includes(format);
        const color = isActive ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={format}
            role="switch"
            aria-checked={isActive}
            label={t(`journals.formats.${format}`)}
            onPress={() => editorRef.current?.toggleFormat(format)}
            style={[styles.button, isActive && styles.active]}
          >
            {icon ? (
              <Icon name={icon} size={22} color={color} />
            ) : (
              <Text variant="title" color={color} allowFontScaling={false}>
                {glyph}
              </Text>
            )}
          </Touchable>
        );
      })}
      <LinkButton editorRef={editorRef} selection={selection} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { flexGrow: 1, justifyContent: 'space-between' },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  active: { backgroundColor: colors.primary },
}));
