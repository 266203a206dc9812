import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type FeedFilter } from '../../hooks/posts/usePosts';
import { useIsScreenShort } from '../../theme';
import { EmptyState, Stack } from '../ui';
import { FirstSteps } from './FirstSteps';

const ICONS = { photos: 'image', memories: 'clock' } as const;

/** The first steps are the next actions here, so the state itself has no button. */
function NewFamilyFeed(): ReactNode {
  const { t } = useTranslation();
  const isScreenShort = useIsScreenShort();
  const welcome = <EmptyState icon="sun" title={t('posts.empty.all.title')} message={t('posts.empty.all.message')} />;
  return (
    <Stack>
      {!isScreenShort && welcome}
      <FirstSteps hasSharedPhoto={false} />
      {isScreenShort && welcome}
    </Stack>
  );
}

export function EmptyFeed({ filter, onCompose }: { filter: FeedFilter; onCompose(): void }): ReactNode {
  const { t } = useTranslation();
  if (filter === 'all') return <NewFamilyFeed />;
  return (
    <EmptyState
      icon={ICONS[filter]}
      title={t(`posts.empty.${filter}.title`)}
      message={t(`posts.empty.${filter}.message`)}
      action={{ label: t(`posts.empty.${filter}.action`), onPress: onCompose }}
    />
  );
}
