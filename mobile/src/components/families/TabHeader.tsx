import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnreadCounts } from '../../hooks/notifications/useNotifications';
import { useDirectory } from '../../hooks/people/useDirectory';
import { spacing } from '../../theme';
import { Avatar } from '../people/Avatar';
import { IconButton, Row, Text, Touchable } from '../ui';
import { FamilySwitcher } from './FamilySwitcher';

interface TabHeaderProps {
  /** If undefined, the header renders `FamilySwitcher`. */
  title?: string;
  /** Replaces `DefaultActions`. */
  actions?: ReactNode;
}

function DefaultActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCounts()?.count ?? 0;
  return (
    <>
      <IconButton icon="search" label={t('common.search')} onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon="bell"
        label={t('notifications.bellLabel', { count })}
        badgeCount={count}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
}

/** The header of the five tabs; pass it to `Screen` as `header`. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useDirectory();
  return (
    <>
      <Row grow style={styles.title}>
        {title ? (
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          <FamilySwitcher />
        )}
      </Row>
      {actions ?? <DefaultActions />}
      <Touchable label={t('common.you')} onPress={() => navigation.navigate('You')} style={styles.avatar}>
        <Avatar person={me} size={36} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: spacing.sm },
  avatar: { padding: spacing.xs, marginHorizontal: spacing.xs },
});
