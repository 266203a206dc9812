import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescendants } from '../../hooks/journals/useJournals';
import { useBlocking } from '../../hooks/settings/useBlocking';
import { VISIBILITY_APPEARANCES, type JournalVisibility } from '../../utils/journals';
import { PersonRow } from '../people/PersonRow';
import { Button, ListGroup, ListRow, Notice, QueryView, Row, SectionHeading, Sheet } from '../ui';

interface VisibilityFieldProps {
  journalId: string | undefined;
  value: JournalVisibility;
  /** `readerIds` are the descendants that the sheet listed. */
  onChange(choice: { visibility: JournalVisibility; readerIds?: string[] }): void;
}

const VISIBILITIES = ['private', 'shared', 'descendants'] as const;

function DescendantList({ descendants }: { descendants: ReturnType<typeof useDescendants> }): ReactNode {
  const { t } = useTranslation();
  const { isBlocked } = useBlocking();
  return (
    <>
      <SectionHeading title={t('journals.readersHeading')} />
      <QueryView isCompact query={descendants}>
        {(people) => (
          <>
            <ListGroup>
              {people.map((person) => (
                <PersonRow
                  key={person.id}
                  person={person}
                  subtitle={isBlocked(person.userId) ? t('journals.readers.isBlocked') : undefined}
                />
              ))}
            </ListGroup>
            {descendants.hasNextPage && (
              <Button
                label={t('journals.moreReaders')}
                variant="text"
                isLoading={descendants.isFetchingNextPage}
                onPress={() => void descendants.fetchNextPage()}
              />
            )}
            <Notice tone="memorial" message={t(people.length === 0 ? 'journals.noReaders' : 'journals.laterReaders')} />
          </>
        )}
      </QueryView>
    </>
  );
}

/** Lists the descendants only while they are being chosen. After that, `JournalReaders` shows who will read. */
export function VisibilityField({ journalId, value, onChange }: VisibilityFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choice, setChoice] = useState<JournalVisibility>();
  const descendants = useDescendants();
  const isChoosingReaders = choice === 'descendants' && value !== 'descendants';
  const label = t(`journals.visibilities.${value}`);

  function applyChoice(): void {
    const readerIds = isChoosingReaders ? descendants.data?.map(({ id }) => id) : undefined;
    if (choice && choice !== value) onChange({ visibility: choice, readerIds });
    setChoice(undefined);
  }

  return (
    <Row wrap>
      <Button
        label={label}
        accessibilityLabel={`${t('journals.whoCanRead')} ${label}`}
        icon={VISIBILITY_APPEARANCES[value].icon}
        size="small"
        variant="secondary"
        onPress={() => setChoice(value)}
      />
      {value === 'descendants' && journalId && (
        <Button
          label={t('journals.seeReaders')}
          size="small"
          variant="text"
          onPress={() => navigation.navigate('JournalReaders', { journalId })}
        />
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
        {isChoosingReaders && <DescendantList descendants={descendants} />}
        <Button
          label={t('journals.applyVisibility')}
          isDisabled={isChoosingReaders && !descendants.data}
          onPress={applyChoice}
        />
      </Sheet>
    </Row>
  );
}
