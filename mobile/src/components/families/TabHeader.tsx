import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useMembership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Avatar } from '../people/Avatar';
import { IconButton, Logo, Row, Text, Touchable } from '../ui';

interface TabHeaderProps {
  /** Without a title, the header shows the family switcher. */
  title?: string;
  /** Replaces the search and notification buttons. */
  actions?: ReactNode;
}

/** The header of the five tabs; pass it to `Screen` as `header`. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useDirectory();
  const { familyName } = useMembership();
  return (
    <>
      <Row grow style={styles.title}>
        {!title && <Logo />}
        <Text variant={title ? 'heading' : 'title'} numberOfLines={1}>
          {title ?? familyName}
        </Text>
      </Row>
      {actions ?? <IconButton icon="search" label={t('common.search')} onPress={() => navigation.navigate('Search')} />}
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
