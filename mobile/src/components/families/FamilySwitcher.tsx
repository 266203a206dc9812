import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSwitchFamily } from '../../hooks/families/useFamilies';
import { countInOtherFamilies, useUnreadCounts } from '../../hooks/notifications/useNotifications';
import { useAccount, useMembership } from '../../hooks/useSession';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon, ListGroup, ListRow, Logo, Sheet, Text, Touchable } from '../ui';

// Below this width, divided by `fontScale`, `Logo` is omitted.
const MIN_WIDTH_WITH_LOGO = 360;

export function FamilySwitcher(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { memberships } = useAccount();
  const { familyId, familyName } = useMembership();
  const switchFamily = useSwitchFamily();
  const counts = useUnreadCounts();
  const otherCount = countInOtherFamilies(counts);
  const [isOpen, setIsOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();

  function describeNews(id: string): string | undefined {
    const count = counts?.otherFamilies.find((other) => other.familyId === id)?.count;
    return count ? t('families.switcher.news', { count }) : undefined;
  }

  function createClosingHandler(action: () => void): () => void {
    return () => {
      setIsOpen(false);
      action();
    };
  }

  return (
    <>
      <Touchable
        label={
          otherCount > 0
            ? t('families.switcher.labelWithNews', { familyName, count: otherCount })
            : t('families.switcher.label', { familyName })
        }
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {width / fontScale >= MIN_WIDTH_WITH_LOGO && <Logo />}
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {familyName}
        </Text>
        <Icon name="chevron-down" size={16} />
        {otherCount > 0 && <View style={styles.newsDot} />}
      </Touchable>
      <Sheet title={t('families.switcher.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {memberships.map((membership) => (
            <ListRow
              key={membership.familyId}
              title={membership.familyName}
              subtitle={describeNews(membership.familyId)}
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

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flexShrink: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  newsDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.danger },
}));
