import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, AvatarStack } from '../../components/people/Avatar';
import { PersonName } from '../../components/people/PersonName';
import {
  Card,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SectionHeading,
  Stack,
  Text,
  Touchable,
} from '../../components/ui';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useMembership } from '../../hooks/useSession';
import { useUnsentWrites } from '../../hooks/writes/useUnsentWrites';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';
import { useIsScreenShort, useIsTextLarge } from '../../theme';

const PREMIUM_TILES = [
  { route: 'Vault', icon: 'lock' },
  { route: 'TimeCapsules', icon: 'clock' },
  { route: 'Yearbooks', icon: 'book' },
  { route: 'FamilyTv', icon: 'tv' },
] as const;

export function YouScreen({ navigation }: ScreenProps<'You'>): ReactNode {
  const { t } = useTranslation();
  const { personId } = useMembership();
  const { me, managedPeople } = useDirectory();
  const isTextLarge = useIsTextLarge();
  const isScreenShort = useIsScreenShort();
  const unsentCount = useUnsentWrites().length;

  return (
    <Screen title={t('common.you')}>
      <ListGroup>
        <ListRow
          title={me?.name ?? t('common.you')}
          titleContent={
            me && (
              <PersonName
                person={me}
                variant={isScreenShort ? 'title' : 'heading'}
                shortName={isTextLarge ? getCalledName(me) : undefined}
              />
            )
          }
          subtitle={t('settings.you.viewProfile')}
          leading={<Avatar person={me} size={isScreenShort ? 44 : 60} />}
          onPress={() => navigation.navigate('PersonProfile', { personId })}
        />
        {unsentCount > 0 && (
          <ListRow
            title={t('writes.title')}
            subtitle={t('writes.count', { count: unsentCount })}
            icon="upload-cloud"
            tone="celebration"
            onPress={() => navigation.navigate('UnsentWrites')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          title={t('settings.you.wishLists')}
          icon="gift"
          tone="accent"
          onPress={() => navigation.navigate('WishLists')}
        />
        <ListRow
          title={t('settings.you.managedProfiles')}
          icon="shield"
          trailing={
            managedPeople.length > 0 && !isScreenShort ? <AvatarStack people={managedPeople} limit={3} /> : undefined
          }
          onPress={() => navigation.navigate('ManagedProfiles')}
        />
        <ListRow
          title={t('settings.you.invite')}
          icon="user-plus"
          tone="success"
          onPress={() => navigation.navigate('Invite')}
        />
        <ListRow
          title={t('settings.you.shop')}
          subtitle={t('settings.you.shopHint')}
          icon="shopping-bag"
          tone="celebration"
          onPress={() => navigation.navigate('Shop')}
        />
      </ListGroup>
      <SectionHeading title={t('settings.you.premium')} />
      <Row wrap gap="md" align="stretch">
        {PREMIUM_TILES.map(({ route, icon }) => (
          <Touchable
            key={route}
            label={t(`settings.you.tiles.${route}.title`)}
            onPress={() => navigation.navigate(route)}
            style={[styles.tile, isTextLarge && styles.fullWidth]}
          >
            <Card style={styles.tileCard}>
              {!isTextLarge && <IconTile name={icon} tone="celebration" />}
              <Stack gap="none">
                <Text variant="rowTitle">{t(`settings.you.tiles.${route}.title`)}</Text>
                <Text variant="caption" color="textMuted">
                  {t(`settings.you.tiles.${route}.subtitle`)}
                </Text>
              </Stack>
            </Card>
          </Touchable>
        ))}
      </Row>
      <ListGroup>
        <ListRow
          title={t('settings.title')}
          subtitle={t('settings.you.settingsHint')}
          icon="settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
  tileCard: { flexGrow: 1, gap: 6 },
});
