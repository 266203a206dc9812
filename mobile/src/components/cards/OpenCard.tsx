import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { NotificationPermissionCard } from '../notifications/NotificationPermissionCard';
import { Button, ButtonRow, Icon, IconButton, Row, Screen, Text, Touchable } from '../ui';
import { CardHero } from './CardHero';
import { isCelebration } from './cardStyle';
import { ENTRY_KINDS } from './EntryFields';
import { EntryGrid } from './EntryGrid';
import { GuestLinkSheet } from './GuestLinkSheet';
import { QueuedEntries } from './QueuedEntries';

type BirthdayCard = Schemas['BirthdayCard'];

function SignButtons({ cardId }: { cardId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Row gap="none">
      {ENTRY_KINDS.map(({ kind, icon }) => (
        <Touchable
          key={kind}
          label={t(`cards.kinds.${kind}`)}
          onPress={() => navigation.navigate('SignCard', { cardId, kind })}
          style={styles.signButton}
        >
          <View style={[styles.signIcon, kind === 'text' && styles.mainSignIcon]}>
            <Icon name={icon} size={22} color={kind === 'text' ? 'onPrimary' : 'primary'} />
          </View>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.5}>
            {t(`cards.kinds.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** A card that is being signed. */
export function OpenCard({ card, onRefresh }: { card: BirthdayCard; onRefresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const openLinkSheet = (): void => setIsLinkSheetOpen(true);

  const header = (
    <>
      <CardHero card={card} />
      <ButtonRow>
        <Button grow size="small" variant="outline" icon="link" label={t('cards.guestLink')} onPress={openLinkSheet} />
        {isCelebration(card) && (
          <Button
            grow
            size="small"
            variant="outline"
            icon="gift"
            label={t('cards.wishList')}
            onPress={() => navigation.navigate('WishLists', { personId: card.recipientPersonId })}
          />
        )}
      </ButtonRow>
      <QueuedEntries cardId={card.id} />
      {card.hasSigned && <NotificationPermissionCard />}
    </>
  );

  return (
    <Screen
      title={t(`cards.titles.${card.kind}`)}
      layout="fixed"
      headerRight={<IconButton icon="share" label={t('cards.inviteGuests')} color="primary" onPress={openLinkSheet} />}
      footer={<SignButtons cardId={card.id} />}
    >
      <EntryGrid card={card} header={header} onRefresh={onRefresh} />
      <GuestLinkSheet card={card} isOpen={isLinkSheetOpen} onClose={() => setIsLinkSheetOpen(false)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  signButton: { flex: 1, alignItems: 'center', gap: spacing.xs },
  signIcon: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  mainSignIcon: { backgroundColor: colors.primary },
}));
