import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Schemas } from '../../../api/types';
import { useDirectory } from '../../../hooks/people/useDirectory';
import { useOpenProfile } from '../../../hooks/people/usePersonActions';
import { getCalledName } from '../../../shared/names.generated';
import { sizes, spacing, useIsTextLarge } from '../../../theme';
import { Card, Icon, Row, Stack, Text, Touchable } from '../../ui';
import { Avatar } from '../Avatar';

type Chain = Schemas['Profile']['relationChain'];

const MAX_HORIZONTAL_STEP_COUNT = 2;

interface ChainPersonProps {
  person: Schemas['Person'];
  label: string;
  /** True for the step of the open profile, which is not pressable. */
  isLast?: boolean;
}

function ProfileLink({
  person,
  label,
  isLast,
  ...viewProps
}: ChainPersonProps & Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const openProfile = useOpenProfile();
  if (isLast) return <View {...viewProps} />;
  return <Touchable label={label} onPress={() => openProfile(person.id)} {...viewProps} />;
}

function ChainPerson(props: ChainPersonProps): ReactNode {
  const { person, label } = props;
  return (
    <ProfileLink {...props} style={styles.person}>
      <Avatar person={person} />
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
    </ProfileLink>
  );
}

function HorizontalChain({ chain }: { chain: Chain }): ReactNode {
  const { t } = useTranslation();
  const { me } = useDirectory();
  return (
    <Row gap="xs" align="flex-start" justify="space-evenly">
      {me && <ChainPerson person={me} label={t('common.you')} />}
      {chain.map(({ step, person }, index) => (
        <Fragment key={person.id}>
          <Stack gap="none" align="center" justify="center" style={styles.step}>
            <Text variant="caption" color="textMuted" align="center">
              {t(`people.profile.chainSteps.${step}`)}
            </Text>
            <Icon name="arrow-right" size={14} color="textMuted" />
          </Stack>
          <ChainPerson person={person} label={getCalledName(person)} isLast={index === chain.length - 1} />
        </Fragment>
      ))}
    </Row>
  );
}

/** Renders one sentence per step of `chain`: "Helen is your parent", then "Rose is Helen’s parent". */
function VerticalChain({ chain }: { chain: Chain }): ReactNode {
  const { t } = useTranslation();
  return chain.map(({ step, person }, index) => {
    const previous = chain[index - 1]?.person;
    const values = { name: getCalledName(person), relation: t(`people.relations.${step}`) };
    const sentence = previous
      ? t('people.profile.chainSentence', { ...values, owner: getCalledName(previous) })
      : t('people.profile.firstChainSentence', values);
    return (
      <ProfileLink key={person.id} person={person} label={sentence} isLast={index === chain.length - 1}>
        <Row gap="md">
          <Avatar person={person} />
          <Text>{sentence}</Text>
        </Row>
      </ProfileLink>
    );
  });
}

export function RelationChain({ chain }: { chain: Chain }): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  if (chain.length === 0) return null;
  const ChainLayout = isTextLarge || chain.length > MAX_HORIZONTAL_STEP_COUNT ? VerticalChain : HorizontalChain;
  return (
    <Card>
      <Text role="heading" variant="overline" color="textMuted">
        {t('people.profile.howRelated')}
      </Text>
      <ChainLayout chain={chain} />
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexShrink: 1, minWidth: sizes.touchTarget, maxWidth: 96, alignItems: 'center', gap: spacing.xs },
  step: { flexShrink: 1, minWidth: 48, minHeight: sizes.touchTarget },
});
