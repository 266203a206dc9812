import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { PersonRow } from '../../components/people/PersonRow';
import { TreePersonField } from '../../components/people/TreePersonField';
import { FormIntro } from '../../components/shared/FormIntro';
import {
  Button,
  Card,
  ErrorNotice,
  ListGroup,
  Notice,
  PortraitSkeleton,
  QueryScreen,
  Screen,
} from '../../components/ui';
import { usePeopleMutation, useProfile } from '../../hooks/people/usePeople';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';

export function MergePeopleScreen({ route, navigation }: ScreenProps<'MergePeople'>): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { personId } = route.params;
  const query = useProfile(personId);
  const merge = usePeopleMutation('mergePeople');
  const [duplicate, setDuplicate] = useState<Schemas['Person']>();

  async function mergePeople(name: string): Promise<void> {
    if (!duplicate) return;
    const question = {
      title: t('people.merge.confirmTitle', { name, otherName: duplicate.name }),
      message: t('people.merge.confirmMessage'),
      confirmLabel: t('people.merge.confirm'),
      isDestructive: true,
    };
    if (!(await confirm(question))) return;
    merge.mutate(
      { path: { personId }, body: { duplicatePersonId: duplicate.id } },
      { onSuccess: (kept) => navigation.popTo('PersonProfile', { personId: kept.id }) },
    );
  }

  return (
    <QueryScreen title={t('people.merge.screenTitle')} query={query} skeleton={<PortraitSkeleton />}>
      {(profile) => (
        <Screen
          title={t('people.merge.screenTitle')}
          footer={
            <>
              <ErrorNotice error={merge.error} />
              <Button
                label={t('people.merge.submit')}
                isDisabled={!duplicate}
                isLoading={merge.isPending}
                onPress={() => mergePeople(profile.name)}
              />
            </>
          }
        >
          <FormIntro icon="users" title={t('people.merge.heading')} message={t('people.merge.intro')} />
          <ListGroup>
            <PersonRow person={profile} />
            {duplicate && <PersonRow person={duplicate} />}
          </ListGroup>
          <Card>
            <TreePersonField
              label={t('people.merge.duplicateLabel')}
              value={duplicate}
              onChange={setDuplicate}
              isEligible={(person) => person.id !== personId && !(person.userId && profile.hasAccount)}
            />
          </Card>
          <Notice message={t('people.merge.explanation')} />
        </Screen>
      )}
    </QueryScreen>
  );
}
