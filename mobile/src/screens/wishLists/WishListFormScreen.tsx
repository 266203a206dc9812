import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { RequestBody, Schemas } from '../../api/types';
import { FormIntro } from '../../components/shared/FormIntro';
import { FormScreen } from '../../components/shared/FormScreen';
import { Card, FormTextField, SelectField } from '../../components/ui';
import { useUpcomingEntries } from '../../hooks/calendar/useCalendar';
import { useSaveWishList } from '../../hooks/wishLists/useWishLists';
import type { ScreenProps } from '../../navigation/routes';

interface WishListFormValues {
  title: string;
  /** "none", "birthday", "other", or the id of an event. */
  choice: string;
  occasion: string;
}

const EVENT_LOOKAHEAD_DAYS = 365;

function getChoice(list: Schemas['WishList'] | undefined): string {
  if (list?.isForBirthday) return 'birthday';
  return list?.event?.id ?? (list?.occasion ? 'other' : 'none');
}

function buildWishListInput({ title, choice, occasion }: WishListFormValues): RequestBody<'createWishList'> {
  return {
    title,
    isForBirthday: choice === 'birthday',
    eventId: ['none', 'birthday', 'other'].includes(choice) ? null : choice,
    occasion: choice === 'other' ? occasion : '',
  };
}

export function WishListFormScreen({ navigation, route }: ScreenProps<'WishListForm'>): ReactNode {
  const { t } = useTranslation();
  const { personId, list } = route.params;
  const defaultValues = { title: list?.title ?? '', choice: getChoice(list), occasion: list?.occasion ?? '' };
  const saveList = useSaveWishList(list?.id, { ...buildWishListInput(defaultValues), personId });
  const entries = useUpcomingEntries(EVENT_LOOKAHEAD_DAYS).data?.items ?? [];
  const upcomingEvents = entries.filter(({ kind, isCancelled }) => kind === 'event' && !isCancelled);
  const eventTitles = new Map(
    [...(list?.event ? [list.event] : []), ...upcomingEvents].map(({ id, title }) => [id, title]),
  );
  const form = useForm<WishListFormValues>({ defaultValues });
  const { control } = form;
  const choice = useController({ control, name: 'choice' }).field;
  const options = [
    { value: 'none', label: t('wishLists.form.anyTime') },
    { value: 'birthday', label: t('wishLists.form.birthday') },
    ...[...eventTitles].map(([value, label]) => ({ value, label })),
    { value: 'other', label: t('wishLists.form.otherOccasion') },
  ];

  return (
    <FormScreen
      title={t(list ? 'wishLists.editList' : 'wishLists.newList')}
      submitLabel={t(list ? 'common.save' : 'wishLists.createList')}
      form={form}
      onSubmit={(values) => saveList({ ...buildWishListInput(values), personId })}
      onSaved={(wishListId) => (list ? navigation.goBack() : navigation.replace('WishList', { wishListId }))}
    >
      {!list && (
        <FormIntro
          icon="gift"
          tone="accent"
          title={t('wishLists.form.listHeading')}
          message={t('wishLists.form.listIntro')}
        />
      )}
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('wishLists.form.listTitle')}
          placeholder={t('wishLists.form.listTitlePlaceholder')}
          isRequired
          limit={LIMITS.titleLength}
        />
        <SelectField
          label={t('wishLists.form.occasion')}
          options={options}
          value={choice.value}
          onChange={choice.onChange}
        />
        {choice.value === 'other' && (
          <FormTextField
            control={control}
            name="occasion"
            label={t('wishLists.form.occasionName')}
            limit={LIMITS.titleLength}
          />
        )}
      </Card>
    </FormScreen>
  );
}
