import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/people/Avatar';
import { FormIntro } from '../../components/shared/FormIntro';
import {
  Button,
  ErrorNotice,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryScreen,
  Screen,
  SectionHeading,
} from '../../components/ui';
import { useGedcomUndoPreview } from '../../hooks/gedcom/useGedcom';
import { usePeopleMutation } from '../../hooks/people/usePeople';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { formatLifespan } from '../../utils/people';

function SampleList({ title, count, children }: { title: string; count: number; children: ReactNode[] }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <ListGroup>
        {children}
        {count > children.length && (
          <ListRow title={t('gedcom.undoPreview.more', { count: count - children.length })} />
        )}
      </ListGroup>
    </>
  );
}

export function GedcomUndoScreen({ route, navigation }: ScreenProps<'GedcomUndo'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const request = { path: { gedcomImportId: route.params.gedcomImportId } };
  const undo = usePeopleMutation('undoGedcomImport');
  const preview = useGedcomUndoPreview(route.params.gedcomImportId, !undo.isPending && !undo.isSuccess);

  function finishUndo(): void {
    showToast(t('gedcom.undone'));
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorNotice error={undo.error} />
      <Button
        label={t('gedcom.undoConfirm')}
        variant="danger"
        isLoading={undo.isPending}
        onPress={() => undo.mutate(request, { onSuccess: finishUndo })}
      />
    </>
  );

  return (
    <QueryScreen title={t('gedcom.undoPreview.title')} query={preview} skeleton={<ListSkeleton rowCount={6} />}>
      {({ keptPeople, removedLinks, removedPeople }) => (
        <Screen title={t('gedcom.undoPreview.title')} footer={footer}>
          <FormIntro
            title={t('gedcom.undoPreview.heading', { count: removedPeople.count })}
            message={t('gedcom.undoPreview.message')}
          />
          <SampleList title={t('gedcom.undoPreview.kept')} count={keptPeople.count}>
            {keptPeople.items.map((person) => (
              <ListRow
                key={person.personId}
                title={person.name}
                subtitle={t(`gedcom.undoPreview.reasons.${person.reason}`)}
                leading={<Avatar person={person} />}
              />
            ))}
          </SampleList>
          <SampleList title={t('gedcom.undoPreview.removedLinks')} count={removedLinks.count}>
            {removedLinks.items.map((link) => (
              <ListRow key={link.id} icon="scissors" title={t(`gedcom.undoPreview.links.${link.type}`, link)} />
            ))}
          </SampleList>
          <SampleList title={t('gedcom.undoPreview.removed')} count={removedPeople.count}>
            {removedPeople.items.map((person) => (
              <ListRow
                key={person.personId}
                title={person.name}
                subtitle={formatLifespan(t, person)}
                leading={<Avatar person={person} />}
              />
            ))}
          </SampleList>
        </Screen>
      )}
    </QueryScreen>
  );
}
