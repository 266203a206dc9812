import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { PriceLines } from '../../components/keepsakes/PriceLines';
import { THUMBNAIL_STYLE } from '../../components/keepsakes/products';
import { MediaImage } from '../../components/media/MediaImage';
import { FormScreen } from '../../components/shared/FormScreen';
import {
  Card,
  FormSkeleton,
  FormTextField,
  Notice,
  QueryScreen,
  Row,
  SectionHeading,
  Stack,
  Text,
} from '../../components/ui';
import { useCreateOrder, useKeepsakePreview, usePhotoBookDraft } from '../../hooks/keepsakes/useKeepsakes';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

const FIELDS = [
  { name: 'name', autoComplete: 'name', isRequired: true },
  { name: 'street', autoComplete: 'address-line1', isRequired: true },
  { name: 'unit', autoComplete: 'address-line2', isRequired: false },
  { name: 'city', textContentType: 'addressCity', isRequired: true },
  { name: 'region', textContentType: 'addressState', isRequired: false },
  { name: 'postalCode', autoComplete: 'postal-code', isRequired: false },
  { name: 'country', autoComplete: 'country', isRequired: true },
] as const;

const EMPTY_ADDRESS = { street: '', unit: '', city: '', region: '', postalCode: '', country: '' };
const ORDERING_ROUTES = ['NewOrder', 'KeepsakePreview', 'OrderAddress'];

type Props = ScreenProps<'OrderAddress'>;

function OrderSummary({ preview }: { preview: Schemas['KeepsakePreview'] }): ReactNode {
  const { t } = useTranslation();
  const { product, pages } = preview;
  const cover = pages.find((page) => page.layout === 'cover');
  return (
    <Card>
      <Row gap="md">
        {cover?.photo && <MediaImage media={cover.photo} style={THUMBNAIL_STYLE} />}
        <Stack gap="none" grow>
          <Text variant="title">{t(`keepsakes.products.${product}.name`)}</Text>
          <Text color="textMuted">{cover?.title}</Text>
        </Stack>
      </Row>
      <PriceLines price={preview} />
    </Card>
  );
}

function AddressForm({ navigation, route, preview }: Props & { preview: Schemas['KeepsakePreview'] }): ReactNode {
  const { t } = useTranslation();
  const { content } = route.params;
  const { familyId } = useMembership();
  const creation = useCreateOrder();
  const photoBookDraft = usePhotoBookDraft();
  const lastAddress = useDraft<Schemas['Address']>(
    'shippingAddress',
    {
      ...EMPTY_ADDRESS,
      name: useDirectory().me?.name ?? '',
    },
    { isAccountWide: true },
  );
  const form = useForm({ defaultValues: lastAddress.value });

  /** Removes `ORDERING_ROUTES` from the stack, so that Back from `Order` skips them. */
  function openOrder({ id, address }: Schemas['KeepsakeOrder']): void {
    lastAddress.update(address);
    if (content.source === 'photos') photoBookDraft.clear();
    navigation.dispatch((state) => {
      const earlierRoutes = state.routes.filter(({ name }) => !ORDERING_ROUTES.includes(name));
      const orderRoute = { key: `Order-${id}`, name: 'Order', params: { orderId: id } };
      return CommonActions.reset({ ...state, index: earlierRoutes.length, routes: [...earlierRoutes, orderRoute] });
    });
  }

  return (
    <FormScreen
      title={t('keepsakes.addressTitle')}
      submitLabel={t('keepsakes.placeOrder')}
      form={form}
      onSubmit={(address) => creation.mutateAsync({ path: { familyId }, body: { content, address } })}
      onSaved={openOrder}
    >
      <OrderSummary preview={preview} />
      <SectionHeading title={t('keepsakes.addressQuestion')} />
      <Card>
        {FIELDS.map((field) => (
          <FormTextField
            key={field.name}
            {...field}
            control={form.control}
            label={t(`keepsakes.address.${field.name}`)}
            autoCapitalize={field.name === 'postalCode' ? 'characters' : 'words'}
            limit={LIMITS.nameLength}
          />
        ))}
      </Card>
      <Notice icon="credit-card" message={t('keepsakes.payNext')} />
    </FormScreen>
  );
}

export function OrderAddressScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  const query = useKeepsakePreview(props.route.params.content);
  return (
    <QueryScreen title={t('keepsakes.addressTitle')} query={query} skeleton={<FormSkeleton />}>
      {(preview) => <AddressForm {...props} preview={preview} />}
    </QueryScreen>
  );
}
