import { useNavigation } from '@react-navigation/native';
import { addMonths, format } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFamilyCards } from '../../hooks/keepsakes/useKeepsakes';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useBiographies } from '../../hooks/stories/useBiography';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { Avatar } from '../people/Avatar';
import { EmptyState, ListGroup, ListRow, PagedList, QueryView, Screen, SectionHeading } from '../ui';
import { ProductIntro } from './ProductIntro';

interface ChooserProps {
  onChoose(content: Schemas['KeepsakeContent']): void;
}

const START_MONTH_COUNT = 13;

export function BiographyChooser({ onChoose }: ChooserProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderBiographies(biographies: Schemas['BiographySummary'][]): ReactNode {
    const approvedBiographies = biographies.filter(({ status }) => status === 'approved');
    if (approvedBiographies.length === 0) {
      const action = {
        label: t('keepsakes.openStories'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Stories' }, { pop: true }),
      };
      return (
        <EmptyState
          icon="book-open"
          title={t('keepsakes.noBiographyTitle')}
          message={t('keepsakes.errors.BIOGRAPHY_NOT_APPROVED')}
          action={action}
        />
      );
    }
    return (
      <>
        <ProductIntro product="bioBook" />
        <SectionHeading title={t('keepsakes.chooseBiography')} />
        <ListGroup>
          {approvedBiographies.map(({ person }) => (
            <ListRow
              key={person.id}
              title={person.name}
              subtitle={t('keepsakes.approved')}
              leading={<Avatar person={person} />}
              onPress={() => onChoose({ source: 'biography', personId: person.id })}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Screen title={t('keepsakes.products.bioBook.name')}>
      <QueryView query={useBiographies()}>{({ items }) => renderBiographies(items)}</QueryView>
    </Screen>
  );
}

export function CardChooser({ onChoose }: ChooserProps): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const cards = useFamilyCards();
  const deliveredCards = cards.data?.filter(({ status }) => status === 'delivered');
  return (
    <Screen title={t('keepsakes.products.card.name')} layout="fixed">
      <PagedList
        query={cards}
        items={deliveredCards}
        header={
          Boolean(deliveredCards?.length) && (
            <>
              <ProductIntro product="card" />
              <SectionHeading title={t('keepsakes.chooseCard')} />
            </>
          )
        }
        empty={
          <EmptyState
            icon="gift"
            title={t('keepsakes.noCardTitle')}
            message={t('keepsakes.errors.CARD_NOT_DELIVERED')}
          />
        }
        renderItem={({ item: { id, recipientPersonId, birthday } }) => (
          <ListGroup>
            <ListRow
              title={findPerson(recipientPersonId)?.name ?? t('common.someone')}
              subtitle={formatDate(parseCalendarDate(birthday))}
              leading={<Avatar person={findPerson(recipientPersonId)} />}
              onPress={() => onChoose({ source: 'card', cardId: id })}
            />
          </ListGroup>
        )}
      />
    </Screen>
  );
}

export function CalendarChooser({ onChoose }: ChooserProps): ReactNode {
  const { t } = useTranslation();
  const months = Array.from({ length: START_MONTH_COUNT }, (_month, index) => addMonths(new Date(), index));
  return (
    <Screen title={t('keepsakes.products.calendar.name')}>
      <ProductIntro product="calendar" message={t('keepsakes.calendarHint')} />
      <SectionHeading title={t('keepsakes.chooseStartMonth')} />
      <ListGroup>
        {months.map((month) => (
          <ListRow
            key={format(month, 'yyyy-MM')}
            title={format(month, 'MMMM yyyy')}
            subtitle={t('keepsakes.lastMonth', { month: format(addMonths(month, 11), 'MMMM yyyy') })}
            onPress={() => onChoose({ source: 'calendar', startMonth: format(month, 'yyyy-MM') })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
