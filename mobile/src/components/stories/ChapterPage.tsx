import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { getCalledName } from '../../shared/names.generated';
import { createThemedStyles, spacing } from '../../theme';
import { formatRelation } from '../../utils/relations';
import { listIncludedSections } from '../../utils/stories';
import { MediaView } from '../media/MediaView';
import { Card, Stack, Text } from '../ui';

type Section = Schemas['BiographySection'];

interface ChapterPageProps {
  chapter: Schemas['BiographyChapter'];
  number: number;
  subjectName: string;
}

/** Returns an attribution such as "Tom, Helen’s sibling". */
export function describeAuthor(t: TFunction, { attribution }: Section, subjectName: string): string {
  if (!attribution) return t('stories.chapter.ownWords', { name: subjectName });
  const relation = t('people.composedRelation', { owner: subjectName, word: formatRelation(t, attribution.relation) });
  return `${getCalledName(attribution)}, ${relation}`;
}

export function ChapterPage({ chapter, number, subjectName }: ChapterPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sections = listIncludedSections(chapter);
  return (
    <Card style={styles.page}>
      <Stack gap="xs" align="center">
        <Text variant="overline" color="textMuted">
          {t('stories.chapter.number', { number })}
        </Text>
        <Text variant="bookTitle" align="center">
          {chapter.title}
        </Text>
      </Stack>
      {sections.map((section, index) => (
        <Stack key={section.answerId} gap="sm">
          {section.heading !== sections[index - 1]?.heading && (
            <Text role="heading" variant="bookHeading">
              {section.heading}
            </Text>
          )}
          <Stack gap="sm" style={section.attribution && styles.quote}>
            {section.text !== '' && <Text variant="bookBody">{section.text}</Text>}
            {section.media.map((media) => (
              <MediaView key={media.id} media={media} />
            ))}
            {section.attribution && (
              <Text variant="caption" color="textMuted">
                {describeAuthor(t, section, subjectName)}
                {section.isEdited && ` · ${t('stories.chapter.edited')}`}
              </Text>
            )}
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.celebration },
}));
