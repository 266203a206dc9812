import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { FormIntro } from '../../components/shared/FormIntro';
import { FormScreen } from '../../components/shared/FormScreen';
import { Card, FormTextField } from '../../components/ui';
import { useCreateReport } from '../../hooks/reports/useReports';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const createReport = useCreateReport();
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <FormScreen
      title={t('reports.form.title')}
      submitLabel={t('reports.form.submit')}
      form={form}
      onSubmit={({ reason }) => createReport.submit({ body: { resource: route.params, reason } }, { summary: reason })}
      onSaved={({ status }) => {
        if (status === 'sent') showToast(t('reports.form.done'));
        navigation.goBack();
      }}
    >
      <FormIntro icon="flag" tone="danger" title={t('reports.form.heading')} message={t('reports.form.message')} />
      <Card>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('reports.form.label')}
          multiline
          isRequired
          limit={LIMITS.noteLength}
        />
      </Card>
    </FormScreen>
  );
}
