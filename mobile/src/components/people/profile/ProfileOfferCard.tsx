import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useFeedback } from '../../../hooks/useFeedback';
import { useWrite } from '../../../hooks/useWrite';
import { DETAIL_FIELDS, formatDetail, type DetailField } from '../../../utils/people';
import { Button, ButtonRow, ListGroup, ListRow, Notice, SectionHeading } from '../../ui';
import { Avatar } from '../Avatar';

/** Lets the member or a guardian take details of a duplicate that someone else merged. */
export function ProfileOfferCard({ offer }: { offer: Schemas['ProfileOffer'] }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const resolution = useWrite('resolveProfileOffer');
  const [selectedFields, setSelectedFields] = useState<DetailField[]>([]);
  const resolveOffer = (fields: DetailField[]): Promise<unknown> =>
    resolution.submit({ path: { profileOfferId: offer.id }, body: { fields } }, { summary: t('people.offer.heading') });

  function toggleField(field: DetailField): void {
    setSelectedFields(
      selectedFields.includes(field) ? selectedFields.filter((each) => each !== field) : [...selectedFields, field],
    );
  }

  function declineOffer(): Promise<void> {
    const question = {
      title: t('people.offer.declineTitle'),
      message: t('people.offer.declineMessage'),
      confirmLabel: t('people.offer.declineConfirm'),
    };
    return runConfirmed(question, () => resolveOffer([]));
  }

  return (
    <>
      <SectionHeading title={t('people.offer.heading')} />
      <Notice icon="git-merge" message={t('people.offer.message')} />
      <ListGroup>
        {DETAIL_FIELDS.filter((field) => offer[field]).map((field) => (
          <ListRow
            key={field}
            title={t(`people.form.${field}`)}
            subtitle={formatDetail(offer, field)}
            leading={field === 'photo' && <Avatar person={{ name: '', photo: offer.photo }} />}
            selection={{ role: 'checkbox', isSelected: selectedFields.includes(field) }}
            onPress={() => toggleField(field)}
          />
        ))}
      </ListGroup>
      <ButtonRow>
        <Button label={t('people.offer.decline')} variant="outline" style={{ flexGrow: 1 }} onPress={declineOffer} />
        <Button
          label={t('people.offer.accept')}
          style={{ flexGrow: 1 }}
          isDisabled={selectedFields.length === 0}
          onPress={() => resolveOffer(selectedFields).catch(showError)}
        />
      </ButtonRow>
    </>
  );
}
