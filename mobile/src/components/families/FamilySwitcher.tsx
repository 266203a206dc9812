import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSwitchFamily } from '../../hooks/families/useFamilies';
import { useAccount, useMembership } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { Icon, ListGroup, ListRow, Logo, Sheet, Text, Touchable } from '../ui';

// Below this width, divided by `fontScale`, `Logo` is omitted.
const MIN_WIDTH_WITH_LOGO = 360;

export function FamilySwitcher(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberships } = useAccount();
  const { familyId, familyName } = useMembership();
  const switchFamily = useSwitchFamily();
  const [isOpen, setIsOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();

  function createClosingHandler(action: () => void): () => void {
    return () => {
      setIsOpen(false);
      action();
    };
  }

  return (
    <>
      <Touchable
        label={t('families.switcher.label', { familyName })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {width / fontScale >= MIN_WIDTH_WITH_LOGO && <Logo />}
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {familyName}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <Sheet title={t('families.switcher.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {memberships.map((membership) => (
            <ListRow
              key={membership.familyId}
              title={membership.familyName}
              leading={<Logo size={44} />}
              selection={{ role: 'radio', isSelected: membership.familyId === familyId }}
              onPress={createClosingHandler(() => switchFamily(membership.familyId))}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            title={t('families.switcher.invite')}
            icon="user-plus"
            tone="success"
            onPress={createClosingHandler(() => navigation.navigate('Invite'))}
          />
          <ListRow
            title={t('families.switcher.join')}
            icon="link"
            onPress={createClosingHandler(() => navigation.navigate('JoinFamily'))}
          />
          <ListRow
            title={t('families.switcher.start')}
            icon="plus"
            onPress={createClosingHandler(() => navigation.navigate('NewFamily'))}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
