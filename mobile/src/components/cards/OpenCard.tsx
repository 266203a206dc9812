import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useRecipient } from '../../hooks/cards/useCards';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { NotificationPermissionCard } from '../notifications/NotificationPermissionCard';
import { Avatar } from '../people/Avatar';
import { Button, Card, Icon, IconButton, Row, Screen, Stack, Tag, Text, Touchable } from '../ui';
import { describeBirthday, getCardPalette, isCelebration } from './cardStyle';
import { ScatteredConfetti } from './Confetti';
import { ENTRY_KINDS } from './EntryFields';
import { EntryGrid } from './EntryGrid';
import { GuestLinkSheet } from './GuestLinkSheet';
import { QueuedEntries } from './QueuedEntries';

type BirthdayCard = Schemas['BirthdayCard'];

function CardHero({ card }: { card: BirthdayCard }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recipient, name } = useRecipient(card.recipientPersonId);
  const { tone, tint, text } = getCardPalette(card);
  const isFestive = isCelebration(card);
  const birthdayTitle = card.age === null ? t('cards.birthdayOf', { name }) : t('cards.turns', { name, age: card.age });
  const when = describeBirthday(t, card);
  return (
    <Card background={tint} style={styles.hero}>
      {isFestive && <ScatteredConfetti height={110} />}
      <Avatar person={recipient} size={92} ring="surface" />
      <Stack gap="xs" align="center">
        <Text variant="heading" color={text} align="center">
          {isFestive ? birthdayTitle : t('cards.remembering', { name })}
        </Text>
        <Text variant="caption" color={text} align="center">
          {t(isFestive ? 'cards.arrives' : 'cards.reachesFamily', { when })}
        </Text>
      </Stack>
      {isFestive && recipient?.userId && (
        <Tag icon="eye-off" tone={tone} background="surface" label={t('cards.hiddenFrom', { name })} />
      )}
    </Card>
  );
}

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
      <Row align="stretch">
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
      </Row>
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
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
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
