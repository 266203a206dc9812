import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useFeedback } from '../../hooks/useFeedback';
import { useMembership } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { getCalledName } from '../../shared/names.generated';
import { TreePersonPicker } from '../people/TreePersonPicker';
import { Button } from '../ui';

export function AskRelativeButton({ prompt }: { prompt: Schemas['Prompt'] }): ReactNode {
  const { t } = useTranslation();
  const { showToast, showError } = useFeedback();
  const { familyId, personId } = useMembership();
  const relatives = useDirectory().members.filter((member) => member.id !== personId);
  const write = useWrite('createPromptRequest');
  const [isOpen, setIsOpen] = useState(false);

  function askRelative(person: Schemas['Person']): void {
    const { userId } = person;
    if (!userId) return;
    write
      .submit({ path: { familyId }, body: { promptId: prompt.id, recipientId: userId } }, { summary: prompt.text })
      .then(
        ({ status }) => status === 'sent' && showToast(t('stories.askedToast', { name: getCalledName(person) })),
        showError,
      );
  }

  if (relatives.length === 0) return null;
  return (
    <>
      <Button
        label={t('stories.askRelative')}
        icon="send"
        size="small"
        variant="outline"
        style={{ alignSelf: 'flex-start' }}
        isLoading={write.isPending}
        onPress={() => setIsOpen(true)}
      />
      <TreePersonPicker
        title={t('stories.askRelative')}
        people={relatives}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onPick={askRelative}
      />
    </>
  );
}
