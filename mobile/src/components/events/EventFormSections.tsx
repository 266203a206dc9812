import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { useLivingPeople } from '../../hooks/people/useLivingPeople';
import { useMembership } from '../../hooks/useSession';
import { moveEndWithStart, type ZonedTime } from '../../utils/schedule';
import { DateTimeFields } from '../calendar/DateTimeFields';
import { TimeZoneField } from '../calendar/TimeZoneField';
import { PeopleField } from '../people/PeopleField';
import { Card, FormTextField, ListGroup, SectionHeading, SwitchRow } from '../ui';
import { getEventSpan, type EventFormValues } from './eventFormValues';

interface SectionProps {
  control: Control<EventFormValues>;
}

function endsBeforeStart(values: Parameters<typeof getEventSpan>[0]): boolean {
  const { startsAt, endsAt } = getEventSpan(values);
  return endsAt < startsAt;
}

export function EventTimeSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const allDay = useController({ control, name: 'isAllDay', rules: { deps: 'end' } }).field;
  const start = useController({ control, name: 'start' }).field;
  const end = useController({
    control,
    name: 'end',
    rules: { validate: (_end, values) => !endsBeforeStart(values) },
  }).field;
  const isEndInvalid = endsBeforeStart({ isAllDay: allDay.value, start: start.value, end: end.value });

  function changeStart(value: ZonedTime): void {
    const movedEnd = moveEndWithStart(start.value, value, end.value);
    start.onChange(value);
    end.onChange(movedEnd);
  }

  return (
    <>
      <SectionHeading title={t('events.form.when')} />
      <ListGroup>
        <SwitchRow icon="sun" title={t('events.allDay')} value={allDay.value} onChange={allDay.onChange} />
      </ListGroup>
      <Card>
        <DateTimeFields
          dateLabel={t('events.form.startDate')}
          timeLabel={allDay.value ? undefined : t('events.form.startTime')}
          value={start.value}
          onChange={changeStart}
        />
        <DateTimeFields
          dateLabel={t('events.form.endDate')}
          timeLabel={allDay.value ? undefined : t('events.form.endTime')}
          value={end.value}
          onChange={end.onChange}
          error={isEndInvalid ? t('calendar.errors.END_BEFORE_START') : undefined}
        />
        {!allDay.value && (
          <TimeZoneField
            label={t('calendar.timeZone')}
            value={start.value.timeZone}
            onChange={(timeZone) => {
              start.onChange({ ...start.value, timeZone });
              end.onChange({ ...end.value, timeZone });
            }}
          />
        )}
      </Card>
    </>
  );
}

/** `creatorId` is not offered as a co-host, because no other host can remove them. */
export function EventPeopleSection({ control, creatorId }: SectionProps & { creatorId?: string | null }): ReactNode {
  const { t } = useTranslation();
  const { personId } = useMembership();
  const relatives = useLivingPeople().filter((person) => person.id !== personId);
  const wholeFamily = useController({ control, name: 'isForWholeFamily' }).field;
  const guests = useController({ control, name: 'guestPersonIds' }).field;
  const coHosts = useController({ control, name: 'coHostPersonIds' }).field;
  return (
    <>
      <SectionHeading title={t('events.form.who')} />
      <ListGroup>
        <SwitchRow
          icon="users"
          title={t('events.form.wholeFamily')}
          subtitle={t('events.form.wholeFamilyHint')}
          value={wholeFamily.value}
          onChange={wholeFamily.onChange}
        />
      </ListGroup>
      <Card>
        {!wholeFamily.value && (
          <PeopleField
            label={t('events.form.guests')}
            hint={t('events.form.guestsHint')}
            people={relatives}
            value={guests.value}
            onChange={guests.onChange}
          />
        )}
        <PeopleField
          label={t('events.form.coHosts')}
          hint={t('events.form.coHostsHint')}
          people={relatives.filter(({ userId }) => userId !== null && userId !== creatorId)}
          value={coHosts.value}
          onChange={coHosts.onChange}
        />
      </Card>
    </>
  );
}

export function EventGiftSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const giftExchange = useController({ control, name: 'isGiftExchange' }).field;
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="gift"
          title={t('events.form.giftExchange')}
          subtitle={t('events.form.giftExchangeHint')}
          value={giftExchange.value}
          onChange={giftExchange.onChange}
        />
      </ListGroup>
      {giftExchange.value && (
        <Card>
          <FormTextField
            control={control}
            name="budgetNote"
            label={t('events.form.budget')}
            placeholder={t('events.form.budgetPlaceholder')}
            limit={LIMITS.shortTextLength}
          />
        </Card>
      )}
    </>
  );
}
