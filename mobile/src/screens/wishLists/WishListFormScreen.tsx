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
  if (choice === 'none') return { title };
  if (choice === 'birthday') return { title, isForBirthday: true };
  return choice === 'other' ? { title, occasion } : { title, eventId: choice };
}

export function WishListFormScreen({ navigation, route }: ScreenProps<'WishListForm'>): ReactNode {
  const { t } = useTranslation();
  const { personId, list } = route.params;
  const saveList = useSaveWishList(list?.id);
  const entries = useUpcomingEntries(EVENT_LOOKAHEAD_DAYS).data?.items ?? [];
  const events = entries.filter(
    ({ kind, id, isCancelled }) => kind === 'event' && !isCancelled && id !== list?.event?.id,
  );
  const form = useForm<WishListFormValues>({
    defaultValues: { title: list?.title ?? '', choice: getChoice(list), occasion: list?.occasion ?? '' },
  });
  const { control } = form;
  const choice = useController({ control, name: 'choice' }).field;
  const options = [
    { value: 'none', label: t('wishLists.form.anyTime') },
    { value: 'birthday', label: t('wishLists.form.birthday') },
    ...[...(list?.event ? [list.event] : []), ...events].map(({ id, title }) => ({ value: id, label: title })),
    { value: 'other', label: t('wishLists.form.otherOccasion') },
  ];

  return (
    <FormScreen
      title={t(list ? 'wishLists.editList' : 'wishLists.newList')}
      submitLabel={t(list ? 'common.save' : 'wishLists.createList')}
      form={form}
      onSubmit={(values) => saveList({ ...buildWishListInput(values), personId })}
      onSaved={(outcome) =>
        !list && outcome.status === 'sent'
          ? navigation.replace('WishList', { wishListId: outcome.createdId })
          : navigation.goBack()
      }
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
