import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import type { MatchSelection } from '../../hooks/gedcom/useMatchSelection';
import { formatLifespan } from '../../utils/people';
import { PeoplePicker } from '../people/PeoplePicker';
import { Button, Card, FieldButton, ListGroup, ListRow, SectionHeading, SwitchRow } from '../ui';

interface MatchFieldsProps {
  people: Schemas['GedcomPreview']['people'];
  selection: MatchSelection;
}

const SUGGESTION_PAGE_SIZE = 30;

export function OwnRecordField({ people, selection }: MatchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const records = useMemo(() => people.map((person, index) => ({ ...person, id: String(index) })), [people]);
  const ownRecord = records[selection.ownIndex ?? -1];
  return (
    <Card>
      <FieldButton
        label={t('gedcom.whichIsYou')}
        text={ownRecord?.name}
        hint={t('gedcom.whichIsYouHint')}
        onPress={() => setIsOpen(true)}
      />
      {ownRecord && (
        <Button
          label={t('gedcom.notInFile')}
          size="small"
          variant="text"
          onPress={() => selection.setOwnIndex(undefined)}
        />
      )}
      <PeoplePicker
        title={t('gedcom.whichIsYou')}
        isSingleChoice
        people={records}
        getSubtitle={(record) => formatLifespan(t, record)}
        selectedIds={ownRecord ? [ownRecord.id] : []}
        onChange={([id]) => selection.setOwnIndex(Number(id))}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </Card>
  );
}

export function SuggestedMatches({ people, selection }: MatchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(SUGGESTION_PAGE_SIZE);
  const { suggestions, isAccepted, setAccepted } = selection;
  const repeated = suggestions.filter((suggestion) => suggestion.isPreviouslyImported);
  const similar = suggestions.filter((suggestion) => !suggestion.isPreviouslyImported);
  if (suggestions.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('gedcom.matchesHeading')} />
      <ListGroup>
        {repeated.length > 0 && (
          <SwitchRow
            title={t('gedcom.repeated', { count: repeated.length })}
            subtitle={t('gedcom.repeatedHint')}
            value={repeated.every(isAccepted)}
            onChange={(value) => setAccepted(repeated, value)}
          />
        )}
        {similar.slice(0, shownCount).map((suggestion) => {
          const record = people[suggestion.index];
          return (
            <ListRow
              key={suggestion.index}
              title={[record?.name, record && formatLifespan(t, record)].filter(Boolean).join(', ')}
              subtitle={t('gedcom.sameAs', { name: suggestion.personName })}
              selection={{ role: 'checkbox', isSelected: isAccepted(suggestion) }}
              onPress={() => setAccepted([suggestion], !isAccepted(suggestion))}
            />
          );
        })}
        {similar.length > shownCount && (
          <ListRow
            title={t('gedcom.showMoreMatches', { count: similar.length - shownCount })}
            onPress={() => setShownCount(shownCount + SUGGESTION_PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </>
  );
}
