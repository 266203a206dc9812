import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { getCardFrame, type Point } from '../../../utils/treeLayout/geometry';
import type { SuggestedRelation } from '../../../utils/treeLayout/suggestions';
import { IconTile, Text, Touchable } from '../../ui';
import { CARD_FONT_SCALE } from './TreeCard';

interface SuggestionCardProps {
  relation: SuggestedRelation;
  center: Point;
  onPress(): void;
}

/** A placeholder card at `center` that suggests adding a relative of type `relation`. */
export function SuggestionCard({ relation, center, onPress }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`people.add.${relation}`);
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.card, getCardFrame(center)]}>
      <IconTile name="plus" />
      <Text variant="label" color="primary" align="center" maxFontSizeMultiplier={CARD_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.connector,
    backgroundColor: colors.surface,
  },
}));
