import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { FormIntro } from '../../components/accounts/FormIntro';
import { Button, Card, ErrorNotice, FormTextField, Screen, useFeedback } from '../../components/ui';
import { useCreateReport } from '../../hooks/settings/useReports';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const createReport = useCreateReport();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async ({ reason }) => {
    const outcome = await createReport
      .submit({ body: { resource: route.params, reason } }, { summary: reason })
      .catch(() => undefined);
    if (!outcome) return;
    if (outcome.status === 'sent') showToast(t('settings.report.done'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('settings.report.title')}
      footer={<Button label={t('settings.report.submit')} isLoading={createReport.isPending} onPress={submitForm} />}
    >
      <FormIntro
        icon="flag"
        tone="accent"
        title={t('settings.report.heading')}
        message={t('settings.report.message')}
      />
      <Card>
        <FormTextField
          control={control}
          name="reason"
          label={t('settings.report.label')}
          multiline
          isRequired
          limit={LIMITS.noteLength}
        />
        <ErrorNotice error={createReport.error} />
      </Card>
    </Screen>
  );
}
