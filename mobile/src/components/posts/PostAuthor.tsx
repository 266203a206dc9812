import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../hooks/people/useDirectory';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { formatRelation } from '../../utils/relations';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { Text, Touchable } from '../ui';

/** The author and their relation to the reader. It opens their profile. */
export function PostAuthor({ personId, isOverPhoto }: { personId: string; isOverPhoto: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { findPerson, getShortName } = useDirectory();
  const author = findPerson(personId);
  const relation = author ? formatRelation(t, author.relation) : '';
  return (
    <Touchable
      label={`${author?.name ?? t('common.someone')}, ${relation}`}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('PersonProfile', { personId })}
      style={[styles.author, isOverPhoto ? styles.pill : styles.row]}
    >
      <Avatar person={author} size={isOverPhoto ? 28 : 40} />
      <PersonName
        person={author}
        variant={isOverPhoto ? 'label' : 'rowTitle'}
        shortName={author && getShortName(author)}
        numberOfLines={1}
      />
      <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.relation}>
        {relation}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { minHeight: sizes.touchTarget },
  // A long name gives way first.
  relation: { flexShrink: 0, maxWidth: 130 },
  pill: {
    position: 'absolute',
    top: 10,
    left: 10,
    maxWidth: '85%',
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.overPhoto,
  },
}));
