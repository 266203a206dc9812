import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescendants } from '../../hooks/journals/useJournals';
import { getFirstName } from '../../shared/names.generated';
import { VISIBILITY_APPEARANCES, type JournalVisibility } from '../../utils/journals';
import { PersonRow } from '../people/PersonRow';
import { Button, ListGroup, ListRow, Notice, QueryView, Row, SectionHeading, Sheet, Text } from '../ui';

interface VisibilityFieldProps {
  value: JournalVisibility;
  onChange(visibility: JournalVisibility): void;
}

const VISIBILITIES = ['private', 'shared', 'descendants'] as const;

/**
 * Selects the journal's visibility. For "descendants" it lists their names, because saving accepts the current tree.
 */
export function VisibilityField({ value, onChange }: VisibilityFieldProps): ReactNode {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<JournalVisibility>();
  const descendants = useDescendants((choice ?? value) === 'descendants');
  const readerNames = descendants.data?.items.map((person) => getFirstName(person.name)).join(', ');
  const label = t(`journals.visibilities.${value}`);

  function applyChoice(): void {
    if (choice && choice !== value) onChange(choice);
    setChoice(undefined);
  }

  return (
    <Row>
      <Button
        label={label}
        accessibilityLabel={`${t('journals.whoCanRead')} ${label}`}
        icon={VISIBILITY_APPEARANCES[value].icon}
        size="small"
        variant="secondary"
        onPress={() => setChoice(value)}
      />
      {value === 'descendants' && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {readerNames}
        </Text>
      )}
      <Sheet title={t('journals.whoCanRead')} isOpen={choice !== undefined} onClose={() => setChoice(undefined)}>
        <ListGroup>
          {VISIBILITIES.map((visibility) => (
            <ListRow
              key={visibility}
              {...VISIBILITY_APPEARANCES[visibility]}
              title={t(`journals.visibilities.${visibility}`)}
              subtitle={t(`journals.visibilityHints.${visibility}`)}
              selection={{ role: 'radio', isSelected: visibility === choice }}
              onPress={() => setChoice(visibility)}
            />
          ))}
        </ListGroup>
        {choice === 'descendants' && (
          <>
            <SectionHeading title={t('journals.readersHeading')} />
            <QueryView isCompact query={descendants}>
              {({ items }) => (
                <ListGroup>
                  {items.map((person) => (
                    <PersonRow key={person.id} person={person} />
                  ))}
                </ListGroup>
              )}
            </QueryView>
            <Notice tone="memorial" message={t(readerNames === '' ? 'journals.noReaders' : 'journals.laterReaders')} />
          </>
        )}
        <Button label={t('journals.applyVisibility')} onPress={applyChoice} />
      </Sheet>
    </Row>
  );
}
