import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RsvpAnswer } from '../../hooks/events/useEvents';
import { spacing } from '../../theme';
import { Chip, Row } from '../ui';

const CHOICES = ['yes', 'maybe', 'no'] as const;

export function RsvpChoices({ value, onChange }: { value: RsvpAnswer; onChange(answer: RsvpAnswer): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('events.yourAnswer')} wrap style={{ marginTop: spacing.xs }}>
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
  );
}
