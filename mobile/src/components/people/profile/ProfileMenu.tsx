import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { usePeopleMutation } from '../../../hooks/people/usePeople';
import { useBlocking } from '../../../hooks/settings/useBlocking';
import { getFirstName } from '../../../utils/text';
import { ActionSheet, IconButton, useFeedback } from '../../ui';

export function ProfileMenu({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const { isBlocked, blockPerson, unblockPerson } = useBlocking();
  const deletion = usePeopleMutation('deletePerson');
  const [isOpen, setIsOpen] = useState(false);
  const { id: personId, hasAccount } = profile;
  const name = getFirstName(profile.name);
  const isOtherPerson = profile.relation !== 'self';

  async function deletePerson(): Promise<void> {
    const question = {
      title: t('people.menu.deleteTitle', { name: profile.name }),
      message: t('people.menu.deleteMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await confirm(question))
      await deletion.mutateAsync({ path: { personId } }).then(() => navigation.goBack(), showError);
  }

  return (
    <>
      <IconButton icon="more-horizontal" color="primary" label={t('common.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={profile.name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('people.menu.showInTree'),
            icon: 'crosshair',
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Tree', params: { focusPersonId: personId } }, { pop: true }),
          },
          {
            label: t('people.merge.title'),
            icon: 'git-merge',
            onPress: () => navigation.navigate('MergePeople', { personId }),
          },
          hasAccount &&
            isOtherPerson &&
            !profile.deathReport && {
              label: t('people.death.reportAction'),
              icon: 'sunset',
              tone: 'memorial',
              onPress: () => navigation.navigate('ReportDeath', { personId }),
            },
          isOtherPerson && {
            label: t('people.menu.report'),
            icon: 'flag',
            tone: 'neutral',
            onPress: () => navigation.navigate('Report', { type: 'person', id: personId }),
          },
          isOtherPerson &&
            profile.userId !== null &&
            (isBlocked(profile.userId)
              ? { label: t('people.menu.unblock', { name }), icon: 'user-check', onPress: () => unblockPerson(profile) }
              : {
                  label: t('people.menu.block', { name }),
                  icon: 'slash',
                  tone: 'danger',
                  onPress: () => blockPerson(profile),
                }),
          profile.canEdit &&
            !hasAccount && { label: t('people.menu.delete'), icon: 'trash-2', tone: 'danger', onPress: deletePerson },
        ]}
      />
    </>
  );
}
