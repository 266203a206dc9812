import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ListGroup,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  Screen,
} from '../../components/ui';
import { useCalendarSubscription } from '../../hooks/calendar/useCalendar';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useMembership } from '../../hooks/useSession';

function SubscriptionOptions({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const copyText = useCopyText();
  const webcalUrl = url.replace(/^https?/, 'webcal');
  const calendarApps = [
    {
      title: t('calendar.subscription.google'),
      icon: 'calendar',
      tone: 'success',
      url: `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`,
    },
    {
      title: t('calendar.subscription.outlook'),
      icon: 'mail',
      tone: 'primary',
      url: `https://outlook.live.com/calendar/0/addfromweb?url=${encodeURIComponent(url)}`,
    },
  ] as const;

  return (
    <ListGroup>
      {/* Android has no handler for webcal: URLs. */}
      {Platform.OS !== 'android' && (
        <ListRow
          icon="smartphone"
          tone="accent"
          title={t('calendar.subscription.apple')}
          onPress={() => openUrl(webcalUrl)}
        />
      )}
      {calendarApps.map((app) => (
        <ListRow key={app.title} icon={app.icon} tone={app.tone} title={app.title} onPress={() => openUrl(app.url)} />
      ))}
      <ListRow
        icon="copy"
        tone="neutral"
        title={t('calendar.subscription.copy')}
        subtitle={t('calendar.subscription.copyHint')}
        trailing={null}
        onPress={() => copyText(url)}
      />
    </ListGroup>
  );
}

export function CalendarSubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const request = { path: { familyId: useMembership().familyId } };
  const { query, creation, revocation } = useCalendarSubscription();
  const runConfirmed = useConfirmedAction();
  const revokeQuestion = {
    title: t('calendar.subscription.revokeTitle'),
    message: t('calendar.subscription.revokeMessage'),
    confirmLabel: t('calendar.subscription.revoke'),
  };

  return (
    <Screen title={t('calendar.subscription.title')}>
      <EmptyState
        icon="calendar"
        backIcon="smartphone"
        title={t('calendar.subscription.heading')}
        message={t('calendar.subscription.explanation')}
      />
      <ErrorNotice error={creation.error} />
      <QueryView isCompact query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ url }) =>
          url ? (
            <>
              <SubscriptionOptions url={url} />
              <Notice icon="lock" message={t('calendar.subscription.privacy')} />
              <Button
                label={t('calendar.subscription.revoke')}
                variant="dangerText"
                isLoading={revocation.isPending}
                onPress={() => runConfirmed(revokeQuestion, () => revocation.mutateAsync(request))}
              />
            </>
          ) : (
            <Button
              label={t('calendar.subscription.create')}
              isLoading={creation.isPending}
              onPress={() => creation.mutate(request)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
