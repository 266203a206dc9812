import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { getCalledName } from '../../../shared/names.generated';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';
import { formatRelation } from '../../../utils/relations';
import type { CardPlacement } from '../../../utils/treeLayout';
import { getCardFrame } from '../../../utils/treeLayout/geometry';
import { Icon, Row, Text, Touchable } from '../../ui';
import { Avatar } from '../Avatar';
import { PendingMark } from '../PendingMark';
import { BADGES, listBadges } from '../PersonName';

interface TreeCardProps {
  person: Schemas['Person'];
  placement: CardPlacement;
  isFocus: boolean;
  onPress(): void;
  onExpand(): void;
}

// Limits font scaling, because a card has a fixed width. `TreeList` supports large text.
export const CARD_FONT_SCALE = 1.1;

export function TreeCard({ person, placement, isFocus, onPress, onExpand }: TreeCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { center, hiddenRelativeCount: count } = placement;
  const relation = formatRelation(t, person.relation);
  const [badge] = listBadges(person);
  return (
    <View style={[styles.frame, getCardFrame(center)]}>
      <Touchable
        label={[person.name, relation, badge && t(`common.badges.${badge}`)].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={[
          styles.card,
          person.isDeceased && styles.deceased,
          person.relation === 'self' && styles.own,
          isFocus && styles.focus,
        ]}
      >
        <Avatar person={person} size={46} ring={person.isDeceased ? 'memorial' : undefined} />
        <Row gap="xs" style={styles.name}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={CARD_FONT_SCALE}>
            {getCalledName(person)}
          </Text>
          {badge && <Icon name={BADGES[badge].icon} color={BADGES[badge].color} size={13} />}
          <PendingMark resourceId={person.id} />
        </Row>
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1}>
          {relation}
        </Text>
      </Touchable>
      {count > 0 && (
        <Touchable
          label={t('people.tree.showMore', { count, name: person.name })}
          hitSlop={spacing.sm}
          onPress={() => onExpand()}
          style={styles.more}
        >
          <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={CARD_FONT_SCALE}>
            +{count}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  card: {
    flexGrow: 1,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  deceased: { backgroundColor: colors.memorialTint },
  own: { backgroundColor: colors.primaryTint },
  focus: { borderColor: colors.primary },
  name: { maxWidth: '100%', marginTop: 2, paddingHorizontal: 2 },
  more: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: 34,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
