import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { useDirectory } from '../../../hooks/people/useDirectory';
import { useOpenProfile } from '../../../hooks/people/usePersonActions';
import { sizes, spacing } from '../../../theme';
import { getFirstName } from '../../../utils/text';
import { Card, Icon, Row, Text, Touchable } from '../../ui';
import { Avatar } from '../Avatar';

function ChainPerson({ person, label }: { person: Schemas['Person']; label: string }): ReactNode {
  const openProfile = useOpenProfile();
  return (
    <Touchable label={label} onPress={() => openProfile(person.id)} style={styles.person}>
      <Avatar person={person} />
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RelationChain({ chain }: { chain: Schemas['Profile']['relationChain'] }): ReactNode {
  const { t } = useTranslation();
  const { me } = useDirectory();
  if (!me || chain.length === 0) return null;
  return (
    <Card>
      <Text role="heading" variant="overline" color="textMuted">
        {t('people.profile.howRelated')}
      </Text>
      <Row wrap gap="xs" align="flex-start" justify="center">
        <ChainPerson person={me} label={t('common.you')} />
        {chain.map(({ step, person }) => (
          <Row key={person.id} gap="xs" align="flex-start">
            <Row gap="xs" style={styles.step}>
              <Text variant="caption" color="textMuted">
                {t(`people.profile.chainSteps.${step}`)}
              </Text>
              <Icon name="arrow-right" size={14} color="textMuted" />
            </Row>
            <ChainPerson person={person} label={getFirstName(person.name)} />
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { minWidth: 52, maxWidth: 110, alignItems: 'center', gap: spacing.xs },
  step: { height: sizes.touchTarget },
});
