import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Screen, SectionHeading } from '../../components/ui';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useReportCount } from '../../hooks/reports/useReports';
import { useAccount, useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const reportCount = useReportCount();
  const { email, hasPassword, theme, isPremium } = useAccount();
  const { familyName, personId } = useMembership();
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <SectionHeading title={t('settings.sections.preferences')} />
      <ListGroup>
        <ListRow
          title={t('notifications.title')}
          icon="bell"
          tone="celebration"
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          title={t('settings.appearance.title')}
          subtitle={t(`settings.appearance.themes.${theme}`)}
          icon="droplet"
          tone="accent"
          onPress={() => navigate('Appearance')}
        />
        <ListRow title={t('settings.privacy.title')} icon="eye-off" onPress={() => navigate('Privacy')} />
        <ListRow
          title={t('families.settings.title')}
          subtitle={reportCount > 0 ? t('reports.waiting', { count: reportCount }) : familyName}
          icon="users"
          tone="success"
          onPress={() => navigate('FamilySettings')}
        />
      </ListGroup>
      <SectionHeading title={t('settings.sections.account')} />
      <ListGroup>
        <ListRow title={t('settings.profile')} icon="user" onPress={() => navigate('PersonProfile', { personId })} />
        <ListRow
          title={t('accounts.changeEmail.title')}
          subtitle={email}
          icon="mail"
          onPress={() => navigate('ChangeEmail')}
        />
        <ListRow
          title={t('accounts.changePassword.title')}
          subtitle={t(hasPassword ? 'accounts.changePassword.isSet' : 'accounts.changePassword.isNotSet')}
          icon="key"
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow title={t('accounts.devices.title')} icon="smartphone" onPress={() => navigate('Devices')} />
      </ListGroup>
      <SectionHeading title={t('settings.sections.data')} />
      <ListGroup>
        <ListRow title={t('archives.title')} icon="archive" tone="success" onPress={() => navigate('Archive')} />
        <ListRow
          title={t('settings.premium.title')}
          subtitle={t(isPremium ? 'settings.premium.active' : 'settings.premium.inactive')}
          icon="star"
          tone="celebration"
          onPress={() => navigate('Premium')}
        />
        <ListRow title={t('settings.orders')} icon="package" tone="accent" onPress={() => navigate('Orders')} />
        <ListRow title={t('settings.about.title')} icon="info" onPress={() => navigate('About')} />
      </ListGroup>
      <Button label={t('accounts.signOut.action')} icon="log-out" variant="outline" onPress={signOut} />
      <Button label={t('accounts.deletion.title')} variant="dangerText" onPress={() => navigate('DeleteAccount')} />
    </Screen>
  );
}
