import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useBiographyChange } from '../../hooks/stories/useBiography';
import { useDraft } from '../../hooks/useDraft';
import { useIsTextLarge } from '../../theme';
import { isWithinLimit } from '../../utils/text';
import { Button, ErrorNotice, Row, Sheet, TextField } from '../ui';

interface ReviewActionsProps {
  personId: string;
  chapter: Schemas['BiographyChapter'];
  /** Replaces the Approve button. */
  nextButton?: ReactNode;
}

export function ReviewActions({ personId, chapter, nextButton }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const review = useBiographyChange('reviewChapter');
  const [isFlagging, setIsFlagging] = useState(false);
  const { theme, revision } = chapter;
  const draft = useDraft(`chapterFlag:${personId}:${theme}`, { note: '' });
  const { note } = draft.value;

  async function flagChapter(): Promise<void> {
    if (!(await review.submit({ path: { personId, theme }, body: { revision, decision: 'flagged', note } }))) return;
    setIsFlagging(false);
    draft.clear();
  }

  return (
    <>
      {!isFlagging && <ErrorNotice error={review.error} />}
      <Row align="stretch">
        <Button label={t('stories.review.flag')} icon="flag" variant="outline" onPress={() => setIsFlagging(true)} />
        {nextButton ?? (
          <Button
            grow
            label={t(isTextLarge ? 'stories.review.approveBriefly' : 'stories.review.approve')}
            accessibilityLabel={t('stories.review.approve')}
            icon="check"
            isLoading={review.isPending}
            onPress={() => review.submit({ path: { personId, theme }, body: { revision, decision: 'approved' } })}
          />
        )}
      </Row>
      <Sheet title={t('stories.review.flagTitle')} isOpen={isFlagging} onClose={() => setIsFlagging(false)}>
        <TextField
          label={t('stories.review.noteLabel')}
          multiline
          limit={LIMITS.noteLength}
          value={note}
          onChangeText={(value) => draft.update({ note: value })}
        />
        <ErrorNotice error={review.error} />
        <Button
          label={t('stories.review.sendNote')}
          isDisabled={note.trim() === '' || !isWithinLimit(note, LIMITS.noteLength)}
          isLoading={review.isPending}
          onPress={flagChapter}
        />
      </Sheet>
    </>
  );
}
