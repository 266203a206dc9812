import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatLifespan } from '../../utils/people';
import { BIOGRAPHY_TONES, getCoverGradient } from '../../utils/stories';
import { Avatar } from '../people/Avatar';
import { HeroCard, Stack, Tag, Text } from '../ui';

export function BiographyCover({
  biography: { person, status, chapters },
}: {
  biography: Schemas['Biography'];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const lifespan = formatLifespan(t, person);
  return (
    <HeroCard gradient={getCoverGradient(person)}>
      <Stack gap="md" align="center" style={styles.frame}>
        <Text variant="overline" color="onPrimary">
          {t('stories.biography.coverLine')}
        </Text>
        <Avatar person={person} size={112} ring="celebration" />
        <Stack gap="xs" align="center">
          <Text variant="bookTitle" color="onPrimary" align="center">
            {person.name}
          </Text>
          <View style={styles.rule} />
          {lifespan !== '' && (
            <Text variant="bookBody" color="onPrimary">
              {lifespan}
            </Text>
          )}
        </Stack>
        {chapters.length > 0 && <Tag label={t(`stories.statuses.${status}`)} tone={BIOGRAPHY_TONES[status]} />}
      </Stack>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { padding: spacing.xl, borderRadius: radii.thumbnail, borderWidth: 1, borderColor: colors.highlight },
  rule: { width: 40, height: 2, backgroundColor: colors.celebration },
}));
