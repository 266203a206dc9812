import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/people/Avatar';
import {
  Button,
  Card,
  ErrorNotice,
  describeDateProblem,
  ListGroup,
  ListRow,
  PartialDateField,
  PortraitSkeleton,
  QueryScreen,
  Screen,
  SectionHeading,
  Stack,
  Text,
} from '../../components/ui';
import { usePeopleMutation, useProfile } from '../../hooks/people/usePeople';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';
import { spacing } from '../../theme';

const STEPS = [
  { name: 'objection', icon: 'mail' },
  { name: 'confirmation', icon: 'users' },
  { name: 'memorial', icon: 'sunset' },
] as const;

function ReportDeathForm({ person }: { person: Schemas['Person'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const personId = person.id;
  const name = getCalledName(person);
  const report = usePeopleMutation('reportDeath');
  const [deathDate, setDeathDate] = useState<string | null>(null);
  const [dateError, setDateError] = useState<string>();

  function reportDeath(): void {
    const hasYear = deathDate !== null && !deathDate.startsWith('-');
    const problem = hasYear ? describeDateProblem(t, deathDate) : t('people.death.dateRequired');
    setDateError(problem);
    if (hasYear && !problem)
      report.mutate({ path: { personId }, body: { deathDate } }, { onSuccess: () => navigation.goBack() });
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
      <Stack gap="sm" align="center" style={{ padding: spacing.md }}>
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

export function ReportDeathScreen({ route }: ScreenProps<'ReportDeath'>): ReactNode {
  return (
    <QueryScreen query={useProfile(route.params.personId)} skeleton={<PortraitSkeleton />}>
      {(profile) => <ReportDeathForm person={profile} />}
    </QueryScreen>
  );
}
