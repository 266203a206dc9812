import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { formatPrice, parsePriceCents } from '../../utils/gifts';
import { parseWebAddress } from '../../utils/webAddresses';
import { PhotoField } from '../media/PhotoField';
import { FormScreen } from '../shared/FormScreen';
import { Card, FormTextField, Notice } from '../ui';

type Gift = Schemas['WishItem'] | Schemas['GiftIdea'];
type GiftBody = Required<Omit<RequestBody<'createGiftIdea'>, 'personId'>>;

interface GiftFormProps {
  title: string;
  submitLabel: string;
  gift: Gift | undefined;
  notice?: string;
  hasPhoto?: boolean;
  onSave(gift: GiftBody, photo: MediaItem | null): Promise<unknown>;
}

/** The body that `GiftForm` passes to `onSave` if nothing is changed. */
export function buildGiftBody(gift: Gift | undefined): GiftBody {
  const { title = '', link = null, priceCents = null, note = '' } = gift ?? {};
  return { title, link, priceCents, note };
}

/** The shared form of a wish item and a gift idea. */
export function GiftForm({ title, submitLabel, gift, notice, hasPhoto, onSave }: GiftFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: {
      title: gift?.title ?? '',
      link: gift?.link ?? '',
      price: typeof gift?.priceCents === 'number' ? formatPrice(gift.priceCents) : '',
      note: gift?.note ?? '',
      photo: (gift && 'photo' in gift ? gift.photo : null) as MediaItem | null,
    },
  });
  const { control } = form;
  const photoField = useController({ control, name: 'photo' }).field;

  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel}
      form={form}
      onSubmit={({ link, price, photo, ...texts }) =>
        onSave({ ...texts, link: parseWebAddress(link) ?? null, priceCents: parsePriceCents(price) ?? null }, photo)
      }
      onSaved={() => navigation.goBack()}
    >
      {notice ? <Notice icon="eye-off" message={notice} /> : null}
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('wishLists.form.giftTitle')}
          placeholder={t('wishLists.form.giftTitlePlaceholder')}
          isRequired
          limit={LIMITS.titleLength}
        />
        <FormTextField
          control={control}
          name="price"
          label={t('wishLists.form.price')}
          placeholder={t('wishLists.form.pricePlaceholder')}
          keyboardType="decimal-pad"
          validate={(text) =>
            text.trim() === '' ||
            (parsePriceCents(text) ?? Infinity) <= LIMITS.priceCents ||
            t('wishLists.form.invalidPrice')
          }
        />
        <FormTextField
          control={control}
          name="link"
          label={t('wishLists.form.link')}
          placeholder={t('wishLists.form.linkPlaceholder')}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          limit={LIMITS.linkLength}
          validate={(text) =>
            text.trim() === '' || parseWebAddress(text) !== undefined || t('wishLists.form.invalidLink')
          }
        />
        <FormTextField
          control={control}
          name="note"
          label={t('wishLists.form.note')}
          placeholder={t('wishLists.form.notePlaceholder')}
          multiline
          limit={LIMITS.noteLength}
        />
      </Card>
      {hasPhoto && (
        <PhotoField label={t('wishLists.form.photo')} value={photoField.value} onChange={photoField.onChange} />
      )}
    </FormScreen>
  );
}
