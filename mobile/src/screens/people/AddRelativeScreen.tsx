import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { RequestBody, Schemas } from '../../api/types';
import { PersonFields } from '../../components/people/PersonFields';
import { RelativeLinkFields } from '../../components/people/RelativeLinkFields';
import { TreePersonField } from '../../components/people/TreePersonField';
import { Button, Card, ChipRow, FormSkeleton, Notice, QueryScreen, Screen, Text } from '../../components/ui';
import { usePeopleWrite, useProfile } from '../../hooks/people/usePeople';
import { buildPersonInput, usePersonForm } from '../../hooks/people/usePersonForm';
import { useRelativeLinks, type Relation } from '../../hooks/people/useRelativeLinks';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { describeError } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';

const SOURCES = ['new', 'existing'] as const;

function AddRelativeForm({ profile, relation }: { profile: Schemas['Profile']; relation: Relation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = usePersonForm({});
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [source, setSource] = useState<(typeof SOURCES)[number]>('new');
  const [existingPerson, setExistingPerson] = useState<Schemas['Person']>();
  const links = useRelativeLinks(profile, relation);
  const write = usePeopleWrite('addRelative');
  const [refusal, setRefusal] = useState<string>();

  async function addRelative(relative: RequestBody<'addRelative'>['relative'], name: string): Promise<void> {
    try {
      const request = { path: { personId: profile.id }, body: { relation, relative, ...links.requestFields } };
      await write.submit(request, { summary: name });
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      const names = { name, otherName: profile.name, defaultValue: describeError(t, error) };
      setRefusal(t(`people.relative.refusals.${getErrorCode(error)}`, names));
    }
  }

  const submitRelative =
    source === 'new'
      ? handleSubmit((values) => addRelative(buildPersonInput(values), values.name))
      : () => existingPerson && addRelative({ personId: existingPerson.id }, existingPerson.name);
  const heading = { name: getCalledName(profile), relation: t(`people.relations.${relation}`) };

  return (
    <Screen
      title={t(`people.add.${relation}`)}
      footer={
        <>
          {refusal && <Notice tone="danger" icon="alert-circle" message={refusal} />}
          <Button
            label={t('people.relative.submit')}
            isLoading={write.isPending}
            isDisabled={source === 'existing' && !existingPerson}
            onPress={submitRelative}
          />
        </>
      }
    >
      <Text variant="heading">
        {t(profile.relation === 'self' ? 'people.relative.ownHeading' : 'people.relative.heading', heading)}
      </Text>
      <ChipRow
        wrap
        options={SOURCES.map((value) => ({ value, label: t(`people.relative.sources.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      {source === 'new' ? (
        <PersonFields
          control={control}
          kinds={
            relation === 'parent' || relation === 'partner'
              ? ['placeholder', 'memorial']
              : ['placeholder', 'child', 'memorial']
          }
        />
      ) : (
        <Card>
          <TreePersonField
            label={t('people.relative.existingLabel')}
            value={existingPerson}
            onChange={setExistingPerson}
            isEligible={(person) => person.id !== profile.id && person.kind !== 'pet'}
          />
        </Card>
      )}
      <RelativeLinkFields relation={relation} links={links} />
    </Screen>
  );
}

export function AddRelativeScreen({ route }: ScreenProps<'AddRelative'>): ReactNode {
  const { t } = useTranslation();
  const { personId, relation } = route.params;
  return (
    <QueryScreen title={t(`people.add.${relation}`)} query={useProfile(personId)} skeleton={<FormSkeleton />}>
      {(profile) => <AddRelativeForm profile={profile} relation={relation} />}
    </QueryScreen>
  );
}
