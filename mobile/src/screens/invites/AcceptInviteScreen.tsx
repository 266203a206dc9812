import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitePreviewView } from '../../components/invites/InvitePreviewView';
import { Button, ErrorNotice, Screen } from '../../components/ui';
import { useEnterFamily } from '../../hooks/families/useFamilies';
import type { ScreenProps } from '../../navigation/routes';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactNode {
  const { t } = useTranslation();
  const enterFamily = useEnterFamily();
  return (
    <Screen>
      <InvitePreviewView reference={route.params} isAccepting={enterFamily.isPending || enterFamily.isSuccess}>
        <ErrorNotice error={enterFamily.error} />
        <Button
          label={t('invites.accept.submit')}
          isLoading={enterFamily.isPending}
          onPress={() => enterFamily.mutate({ destination: { invite: route.params } })}
        />
      </InvitePreviewView>
    </Screen>
  );
}
