import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/people/Avatar';
import {
  Button,
  Card,
  ErrorNotice,
  isValidPartialDate,
  ListGroup,
  ListRow,
  PartialDateField,
  Screen,
  SectionHeading,
  Stack,
  Text,
} from '../../components/ui';
import { useDirectory } from '../../hooks/people/useDirectory';
import { usePeopleMutation } from '../../hooks/people/usePeople';
import type { ScreenProps } from '../../navigation/routes';
import { getFirstName } from '../../utils/text';

const STEPS = [
  { name: 'confirmation', icon: 'users' },
  { name: 'objection', icon: 'mail' },
  { name: 'memorial', icon: 'sunset' },
] as const;

export function ReportDeathScreen({ route, navigation }: ScreenProps<'ReportDeath'>): ReactNode {
  const { t } = useTranslation();
  const { personId } = route.params;
  const person = useDirectory().findPerson(personId);
  const name = getFirstName(person?.name ?? t('common.someone'));
  const report = usePeopleMutation('reportDeath');
  const [deathDate, setDeathDate] = useState<string | null>(null);
  const [dateError, setDateError] = useState<string>();

  function reportDeath(): void {
    const isValid = deathDate !== null && !deathDate.startsWith('-') && isValidPartialDate(deathDate);
    setDateError(isValid ? undefined : t('people.death.dateRequired'));
    if (isValid) report.mutate({ path: { personId }, body: { deathDate } }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={report.error} />
          <Button label={t('people.death.submit')} isLoading={report.isPending} onPress={reportDeath} />
        </>
      }
    >
      <Stack gap="sm" align="center">
        <Avatar person={person} size={80} ring="memorial" />
        <Text variant="heading" align="center">
          {t('people.death.heading')}
        </Text>
      </Stack>
      <Card>
        <PartialDateField
          label={t('people.death.dateLabel', { name })}
          value={deathDate}
          onChange={setDeathDate}
          error={dateError}
        />
      </Card>
      <SectionHeading title={t('people.death.stepsHeading')} />
      <ListGroup>
        {STEPS.map((step) => (
          <ListRow
            key={step.name}
            icon={step.icon}
            tone="memorial"
            title={t(`people.death.steps.${step.name}`, { name })}
            subtitle={t(`people.death.stepHints.${step.name}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
