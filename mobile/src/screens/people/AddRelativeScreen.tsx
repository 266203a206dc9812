import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { RequestBody, Schemas } from '../../api/types';
import { CoupleStatusField, LinkField, type CoupleStatus } from '../../components/people/LinkFields';
import { PersonFields } from '../../components/people/PersonFields';
import { TreePersonField } from '../../components/people/TreePersonField';
import {
  Button,
  Card,
  ChipRow,
  FormSkeleton,
  ListGroup,
  Notice,
  QueryScreen,
  Screen,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useLinkChoices } from '../../hooks/people/useLinkChoices';
import { useAddRelative, useProfile } from '../../hooks/people/usePeople';
import { buildPersonInput, usePersonForm } from '../../hooks/people/usePersonForm';
import { useTree } from '../../hooks/people/useTree';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { describeError } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';
import { listLinkCandidates } from '../../utils/linkCandidates';
import { convertProfileToTree } from '../../utils/treeLinks';

type Relation = RequestBody<'addRelative'>['relation'];

const SOURCES = ['new', 'existing'] as const;

function AddRelativeForm({ profile, relation }: { profile: Schemas['Profile']; relation: Relation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = usePersonForm({});
  const allowLeaving = useDiscardGuard(formState.isDirty, formState.isSubmitting);
  const [source, setSource] = useState<(typeof SOURCES)[number]>('new');
  const [existingPerson, setExistingPerson] = useState<Schemas['Person']>();
  // The other parents of children and the siblings are not part of a profile.
  const needsTree = relation === 'parent' || relation === 'partner';
  const wholeTree = useTree({ enabled: needsTree }).data;
  const tree = (needsTree && wholeTree) || convertProfileToTree(profile);
  const relativeId = source === 'existing' ? existingPerson?.id : undefined;
  const choices = useLinkChoices(
    listLinkCandidates(tree, profile.id, relation).filter(({ person }) => person.id !== relativeId),
  );
  const [status, setStatus] = useState<CoupleStatus>('married');
  const [keepsUnknownParent, setKeepsUnknownParent] = useState(false);
  const [partnerPersonId] = choices.listSelectedIds('partner');
  const links = {
    partnerPersonId,
    keepsUnknownParent,
    coupleStatus: relation === 'partner' || partnerPersonId ? status : undefined,
    parentPersonIds: choices.listSelectedIds('parent'),
    childPersonIds: choices.listSelectedIds('child'),
  };
  const hasUnknownParent = profile.relatives.some(({ step, person }) => step === 'parent' && person.isUnknownParent);
  const write = useAddRelative();
  const [refusal, setRefusal] = useState<string>();

  async function addRelative(relative: RequestBody<'addRelative'>['relative'], name: string): Promise<void> {
    try {
      const request = { path: { personId: profile.id }, body: { relation, relative, ...links } };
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
      {relation === 'parent' && hasUnknownParent && (
        <ListGroup>
          <SwitchRow
            title={t('people.relative.replacesUnknownParent')}
            subtitle={t('people.relative.replacesUnknownParentHint')}
            value={!keepsUnknownParent}
            onChange={(isReplacing) => setKeepsUnknownParent(!isReplacing)}
          />
        </ListGroup>
      )}
      <LinkField choices={choices} role="partner" />
      {links.coupleStatus && <CoupleStatusField value={status} onChange={setStatus} />}
      <LinkField
        choices={choices}
        role="parent"
        title={relation === 'sibling' ? t('people.relative.sharedParents') : undefined}
      />
      <LinkField choices={choices} role="child" />
      {relation === 'sibling' && links.parentPersonIds.length === 0 && (
        <Notice message={t('people.relative.unknownParentNotice')} />
      )}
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
