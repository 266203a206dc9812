import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../api/types';
import { useRecipient } from '../../hooks/cards/useCards';
import { useDirectory } from '../../hooks/people/useDirectory';
import { getCalledName } from '../../shared/names.generated';
import { spacing, useIsScreenShort } from '../../theme';
import { Button, ButtonRow, Divider, IconButton, Row, Screen, Sheet, Stack, Text } from '../ui';
import { PendingTag } from '../writes/PendingTag';
import { getCardPalette, isCelebration } from './cardStyle';
import { FallingConfetti, ScatteredConfetti } from './Confetti';
import { EntryGrid } from './EntryGrid';
import { EntryPages } from './EntryPages';
import { Envelope } from './Envelope';
import { ThanksSheet } from './ThanksSheet';

type BirthdayCard = Schemas['BirthdayCard'];

function KeepsakeActions({ card }: { card: BirthdayCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const thanker = useDirectory().findByUserId(card.thanks?.authorId);
  const [openSheet, setOpenSheet] = useState<'write' | 'read'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const canThank = card.isForViewer && isCelebration(card) && !card.thanks && card.signerCount > 0;
  const thanksTitle = t('cards.thanksFrom', { name: getCalledName(thanker ?? { name: t('common.someone') }) });

  return (
    <ButtonRow style={styles.actions}>
      {canThank && <Button grow label={t('cards.sayThanks')} icon="heart" onPress={() => setOpenSheet('write')} />}
      {card.thanks && (
        <Button
          grow
          label={t('cards.readThanks')}
          icon="heart"
          variant="outline"
          onPress={() => setOpenSheet('read')}
        />
      )}
      {card.status === 'delivered' && (
        <Button
          grow
          label={t('cards.print')}
          icon="printer"
          variant="outline"
          onPress={() => navigation.navigate('NewOrder', { product: 'card', sourceId: card.id })}
        />
      )}
      <ThanksSheet cardId={card.id} isOpen={openSheet === 'write'} onClose={closeSheet} />
      <Sheet title={thanksTitle} isOpen={openSheet === 'read'} onClose={closeSheet}>
        <Text variant="bookBody" style={styles.thanks}>
          {card.thanks?.text || t('cards.thanksSuggestion')}
        </Text>
        <PendingTag resourceId={card.id} />
      </Sheet>
    </ButtonRow>
  );
}

/** A delivered `card`, read-only. Its recipients first see it inside an `Envelope`. */
export function KeepsakeCard({ card }: { card: BirthdayCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { name } = useRecipient(card.recipientPersonId);
  const isSealed = card.status === 'delivered' && (card.isForViewer || card.kind === 'remembrance');
  const [view, setView] = useState<'envelope' | 'pages' | 'grid'>(isSealed ? 'envelope' : 'pages');
  const { tint, text } = getCardPalette(card);
  const isCompact = useIsScreenShort() || view === 'grid';
  const isFestive = isCelebration(card);
  const signers = card.signerCount > 0 ? t('cards.fromPeople', { count: card.signerCount }) : '';
  const subtitle = card.status === 'closed' ? t('cards.closedNote') : [signers, card.year].filter(Boolean).join(' · ');

  return (
    <Screen header={null} layout="fixed" background={tint}>
      <Row align="flex-start" gap="none" style={styles.bar}>
        <IconButton icon="x" label={t('common.close')} onPress={navigation.goBack} />
        <Stack grow gap="xs" align="center" style={isCompact ? styles.smallTitle : styles.title}>
          <Text variant={isCompact ? 'heading' : 'display'} color={text} align="center" numberOfLines={3}>
            {t(isFestive ? 'cards.happyBirthday' : 'cards.remembering', { name })}
          </Text>
          <Text variant={isCompact ? 'caption' : 'note'} color={text} align="center" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        </Stack>
        <IconButton
          icon={view === 'grid' ? 'layers' : 'grid'}
          label={t(view === 'grid' ? 'cards.showPages' : 'cards.showGrid')}
          onPress={() => setView(view === 'grid' ? 'pages' : 'grid')}
        />
      </Row>
      <Stack grow gap="none" style={{ marginBottom: insets.bottom }}>
        {isFestive && view !== 'grid' && <ScatteredConfetti height={220} />}
        {view === 'envelope' && <Envelope card={card} name={name} onOpened={() => setView('pages')} />}
        {view === 'pages' && <EntryPages card={card} />}
        {view === 'grid' && (
          <>
            <EntryGrid card={card} />
            <Divider />
          </>
        )}
        {view !== 'envelope' && <KeepsakeActions card={card} />}
      </Stack>
      {isFestive && view !== 'envelope' && <FallingConfetti />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.sm, paddingBottom: spacing.xs },
  title: { marginTop: spacing.xl },
  smallTitle: { marginTop: spacing.sm },
  actions: { padding: spacing.page },
  thanks: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
});
