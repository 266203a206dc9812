import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { PriceLines } from '../../components/keepsakes/PriceLines';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, Card, ErrorNotice, FormTextField, ListSkeleton, QueryView, Screen, Text } from '../../components/ui';
import { useCreateOrder, useKeepsakePreview } from '../../hooks/keepsakes/useKeepsakes';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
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

export function OrderAddressScreen({ navigation, route }: ScreenProps<'OrderAddress'>): ReactNode {
  const { t } = useTranslation();
  const { content } = route.params;
  const { familyId } = useMembership();
  const previewQuery = useKeepsakePreview(content);
  const creation = useCreateOrder();
  const lastAddress = useDraft<Schemas['Address']>('shippingAddress', {
    ...EMPTY_ADDRESS,
    name: useDirectory().me?.name ?? '',
  });
  const { control, handleSubmit, formState } = useForm({ defaultValues: lastAddress.value });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  /** Back from the order leads to where ordering began. */
  function openOrder({ id, address }: Schemas['KeepsakeOrder']): void {
    lastAddress.update(address);
    allowLeaving();
    navigation.dispatch((state) => {
      const earlierRoutes = state.routes.filter(({ name }) => !ORDERING_ROUTES.includes(name));
      const orderRoute = { key: `Order-${id}`, name: 'Order', params: { orderId: id } };
      return CommonActions.reset({ ...state, index: earlierRoutes.length, routes: [...earlierRoutes, orderRoute] });
    });
  }

  const placeOrder = handleSubmit((address) =>
    creation.mutate({ path: { familyId }, body: { content, address } }, { onSuccess: openOrder }),
  );

  return (
    <Screen
      title={t('keepsakes.addressTitle')}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            label={t('keepsakes.placeOrder')}
            isDisabled={!previewQuery.data}
            isLoading={creation.isPending}
            onPress={placeOrder}
          />
        </>
      }
    >
      <FormIntro icon="truck" title={t('keepsakes.addressQuestion')} message={t('keepsakes.addressHint')} />
      <Card>
        {FIELDS.map((field) => (
          <FormTextField
            key={field.name}
            {...field}
            control={control}
            label={t(`keepsakes.address.${field.name}`)}
            autoCapitalize={field.name === 'postalCode' ? 'characters' : 'words'}
            limit={LIMITS.nameLength}
          />
        ))}
      </Card>
      <QueryView isCompact query={previewQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(preview) => (
          <Card>
            <Text variant="title">{t(`keepsakes.products.${preview.product}.name`)}</Text>
            <PriceLines price={preview} />
            <Text variant="caption" color="textMuted">
              {t('keepsakes.payNext')}
            </Text>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
