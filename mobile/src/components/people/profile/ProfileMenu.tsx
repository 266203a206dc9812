import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useReportAction } from '../../../hooks/reports/useReportAction';
import { useBlocking } from '../../../hooks/settings/useBlocking';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useWrite } from '../../../hooks/useWrite';
import { getCalledName } from '../../../shared/names.generated';
import { MenuButton } from '../../shared/MenuButton';

export function ProfileMenu({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('person', profile.id);
  const { isBlocked, blockPerson, unblockPerson } = useBlocking();
  const deletion = useWrite('deletePerson');

  const { id: personId, hasAccount } = profile;
  const name = getCalledName(profile);
  const isOtherPerson = profile.relation !== 'self';

  function deletePerson(): Promise<void> {
    const question = {
      title: t('people.menu.deleteTitle', { name: profile.name }),
      message: t('people.menu.deleteMessage'),
      confirmLabel: t('common.remove'),
    };
    return runConfirmed(question, () =>
      deletion.submit({ path: { personId } }, { summary: profile.name }).then(() => navigation.goBack()),
    );
  }

  return (
    <MenuButton
      title={profile.name}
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
        isOtherPerson && reportAction,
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
  );
}
