import type { TFunction } from 'i18next';
import type { Schemas } from '../api/types';
import { getCalledName } from '../shared/names.generated';

export function formatNotificationTitle(
  t: TFunction,
  { kind, person, count, parameters }: Schemas['Notification'],
): string {
  const name = person ? getCalledName(person) : t('common.someone');
  return t(`notificationTitles.${kind}`, {
    name,
    count,
    otherCount: count - 1,
    ...parameters,
    defaultValue: t('notifications.fallbackTitle'),
  });
}

export function formatNotificationBody(
  t: TFunction,
  { kind, parameters, previewText }: Schemas['Notification'],
): string {
  if (kind !== 'dailySummary') return previewText.replace(/\s+/g, ' ');
  const postCount = Number(parameters.postCount);
  const likeCount = Number(parameters.likeCount);
  return [
    postCount > 0 && t('notifications.summaryPosts', { count: postCount }),
    likeCount > 0 && t('notifications.summaryLikes', { count: likeCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}
