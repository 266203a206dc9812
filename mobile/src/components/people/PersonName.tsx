import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import type { ColorName, TextVariant, Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { InlineIcon, Row, Text } from '../ui';

export type BadgeSubject = Partial<Pick<Schemas['Person'], 'kind' | 'isDeceased' | 'isPremium'>>;

export const BADGES = {
  premium: { icon: 'star-filled', color: 'celebration', tone: 'celebration' },
  memorial: { icon: 'sunset', color: 'memorial', tone: 'memorial' },
  managed: { icon: 'shield', color: 'primary', tone: 'primary' },
  pet: { icon: 'paw', color: 'accent', tone: 'accent' },
} as const satisfies Record<string, { icon: IconName; color: ColorName; tone: Tone }>;

export type BadgeName = keyof typeof BADGES;

/** Returns the person's badges in descending priority. */
export function listBadges({ kind = 'placeholder', isDeceased = false, isPremium = false }: BadgeSubject): BadgeName[] {
  const badges: (BadgeName | false)[] = [
    isDeceased && 'memorial',
    kind === 'pet' && 'pet',
    ['child', 'pet', 'memorial'].includes(kind) && 'managed',
    isPremium && !isDeceased && 'premium',
  ];
  return badges.filter((badge) => badge !== false);
}

interface PersonNameProps {
  person: (BadgeSubject & { name: string }) | undefined;
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the person's full `name`. */
  shortName?: string;
  numberOfLines?: number;
}

/** Renders a name with the first badge of `listBadges`. */
export function PersonName({
  person,
  variant = 'rowTitle',
  color,
  shortName,
  numberOfLines,
}: PersonNameProps): ReactNode {
  const { t } = useTranslation();
  const name = person?.name ?? t('common.someone');
  const badge = person && listBadges(person)[0];
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Text variant={variant} color={color} numberOfLines={numberOfLines}>
        {shortName ?? name}
      </Text>
      {badge && (
        <View accessible role="img" aria-label={t(`common.badges.${badge}`)}>
          <InlineIcon name={BADGES[badge].icon} color={BADGES[badge].color} size={variant === 'heading' ? 18 : 14} />
        </View>
      )}
    </Row>
  );
}
