import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RsvpAnswer } from '../../hooks/events/useEvents';
import { spacing } from '../../theme';
import { Chip, Row, Stack, Text } from '../ui';

const CHOICES = ['yes', 'maybe', 'no'] as const;

export function RsvpChoices({ value, onChange }: { value: RsvpAnswer; onChange(answer: RsvpAnswer): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={{ marginTop: spacing.xs }}>
      {value === 'none' && <Text variant="rowTitle">{t('events.yourAnswer')}</Text>}
      <Row role="radiogroup" aria-label={t('events.yourAnswer')} wrap>
        {CHOICES.map((answer) => (
          <Chip
            key={answer}
            label={t(`events.answers.${answer}`)}
            icon={answer === value ? 'check' : undefined}
            isSelected={answer === value}
            grow
            onPress={() => onChange(answer)}
          />
        ))}
      </Row>
    </Stack>
  );
}
