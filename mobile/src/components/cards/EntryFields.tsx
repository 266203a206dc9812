import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { useRecipient, type EntryContent, type EntryKind } from '../../hooks/cards/useCards';
import { finishRecording } from '../../hooks/media/activeRecording';
import { useIsScreenShort } from '../../theme';
import type { IconName } from '../../theme/icons';
import { isWithinLimit } from '../../utils/text';
import { PhotoField } from '../media/PhotoField';
import { VideoRecorder } from '../media/VideoRecorder';
import { VoiceRecorder } from '../media/VoiceRecorder';
import { Button, Card, Chip, Row, TextField } from '../ui';
import { CompactCardHero } from './CardHero';
import { EntryMedia, useMessageVariant } from './EntryContent';

export const ENTRY_KINDS: { kind: EntryKind; icon: IconName }[] = [
  { kind: 'text', icon: 'edit-3' },
  { kind: 'photo', icon: 'image' },
  { kind: 'voice', icon: 'mic' },
  { kind: 'video', icon: 'video' },
];

/** Stores one file per `kind`, so that changing `kind` discards no recording. */
export type EntryForm = { kind: EntryKind; text: string } & Partial<
  Record<Exclude<EntryKind, 'text'>, MediaItem | null>
>;

const MEDIA_KINDS = ['photo', 'voice', 'video'] as const;

/** With `kind` "text", a file that is already chosen stays in the entry. */
function getEntryKind(form: EntryForm): EntryKind {
  return form.kind === 'text' ? (MEDIA_KINDS.find((kind) => form[kind]) ?? 'text') : form.kind;
}

/** Returns undefined if `form` lacks the text or file that its `kind` requires. */
export function buildEntryContent(form: EntryForm): EntryContent | undefined {
  const { text } = form;
  const kind = getEntryKind(form);
  const media = kind === 'text' ? null : (form[kind] ?? null);
  const hasContent = kind === 'text' ? text.trim() !== '' : media !== null;
  return hasContent && isWithinLimit(text, LIMITS.cardEntryLength) ? { kind, text, media } : undefined;
}

interface EntryFieldsProps {
  card: Schemas['BirthdayCard'];
  form: EntryForm;
  onChange(changes: Partial<EntryForm>): void;
}

export function EntryFields({ card, form, onChange }: EntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { name } = useRecipient(card.recipientPersonId);
  const isScreenShort = useIsScreenShort();
  const textVariant = useMessageVariant(form.text, 'handwriting');
  const isText = form.kind === 'text';
  const entryKind = getEntryKind(form);
  const attachment = isText && entryKind !== 'text' && form[entryKind];
  const selectTextKind = (): void => onChange({ kind: 'text' });
  return (
    <>
      {!isScreenShort && <CompactCardHero card={card} />}
      <Row role="radiogroup" wrap>
        {ENTRY_KINDS.map(({ kind }) => (
          <Chip
            key={kind}
            grow
            label={t(`cards.kinds.${kind}`)}
            isSelected={kind === form.kind}
            onPress={() => void finishRecording().then(() => onChange({ kind }))}
          />
        ))}
      </Row>
      <Card>
        {form.kind === 'photo' && (
          <PhotoField
            label={t('cards.kinds.photo')}
            aspectRatio={4 / 3}
            value={form.photo ?? null}
            onChange={(photo) => onChange({ photo })}
          />
        )}
        {form.kind === 'voice' && (
          <VoiceRecorder
            value={form.voice ?? null}
            maxSeconds={LIMITS.cardVoiceSeconds}
            onChange={(voice) => onChange({ voice })}
            onWriteInstead={selectTextKind}
          />
        )}
        {form.kind === 'video' && (
          <VideoRecorder
            value={form.video ?? null}
            maxSeconds={LIMITS.cardVideoSeconds}
            onChange={(video) => onChange({ video })}
            onWriteInstead={selectTextKind}
          />
        )}
        {attachment && (
          <>
            <EntryMedia media={attachment} />
            <Button
              label={t(`cards.removeFile.${entryKind}`)}
              size="small"
              variant="outline"
              onPress={() => onChange({ [entryKind]: null })}
            />
          </>
        )}
        <TextField
          label={t(isText ? 'cards.messageLabel' : 'cards.captionLabel')}
          placeholder={isText ? t(`cards.placeholder.${card.kind}`, { name }) : undefined}
          multiline
          textVariant={textVariant}
          limit={LIMITS.cardEntryLength}
          value={form.text}
          onChangeText={(text) => onChange({ text })}
          style={{ minHeight: isText ? 180 : 76 }}
        />
      </Card>
    </>
  );
}
