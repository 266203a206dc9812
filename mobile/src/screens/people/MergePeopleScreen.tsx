import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { MergeComparison, type MergeSources } from '../../components/people/MergeComparison';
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
  QueryView,
  Screen,
} from '../../components/ui';
import { useMergePreview, usePeopleMutation, useProfile } from '../../hooks/people/usePeople';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';

export function MergePeopleScreen({ route, navigation }: ScreenProps<'MergePeople'>): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { personId } = route.params;
  const query = useProfile(personId);
  const merge = usePeopleMutation('mergePeople');
  const [duplicate, setDuplicate] = useState<Schemas['Person']>();
  const [sources, setSources] = useState<MergeSources>({});
  const preview = useMergePreview(personId, duplicate?.id, !merge.isPending && !merge.isSuccess);
  const refusal = preview.error && !isRetryable(preview.error) ? preview.error : null;

  function selectDuplicate(person: Schemas['Person']): void {
    setDuplicate(person);
    setSources({});
    merge.reset();
  }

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
      { path: { personId }, body: { duplicatePersonId: duplicate.id, sources } },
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
              <ErrorNotice error={merge.error ?? refusal} />
              <Button
                label={t('people.merge.submit')}
                isDisabled={!preview.data || refusal !== null}
                isLoading={merge.isPending}
                onPress={() => mergePeople(profile.name)}
              />
            </>
          }
        >
          {!duplicate && (
            <>
              <FormIntro icon="users" title={t('people.merge.heading')} message={t('people.merge.intro')} />
              <ListGroup>
                <PersonRow person={profile} />
              </ListGroup>
            </>
          )}
          <Card>
            <TreePersonField
              label={t('people.merge.duplicateLabel')}
              value={duplicate}
              onChange={selectDuplicate}
              isEligible={(person) =>
                person.id !== personId &&
                !(person.userId && profile.hasAccount) &&
                (person.kind === 'pet') === (profile.kind === 'pet')
              }
            />
          </Card>
          {duplicate && !refusal && (
            <QueryView isCompact query={preview} skeleton={<PortraitSkeleton />}>
              {(data) => (
                <>
                  <MergeComparison preview={data} sources={sources} onChange={setSources} />
                  <Notice
                    message={t(data.merged ? 'people.merge.explanation' : 'people.merge.offerExplanation', {
                      name: getCalledName(data.kept),
                    })}
                  />
                </>
              )}
            </QueryView>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
