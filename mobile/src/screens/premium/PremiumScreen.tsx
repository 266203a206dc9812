import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { PlanPicker } from '../../components/premium/PlanPicker';
import { SubscriptionLinks } from '../../components/premium/SubscriptionLinks';
import { SuspendedSubscription } from '../../components/premium/SuspendedSubscription';
import {
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  Screen,
  SkeletonBlock,
  Stack,
  Text,
} from '../../components/ui';
import { usePremium } from '../../hooks/premium/usePremium';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import { formatDate } from '../../utils/dates';

const BENEFITS = [
  { name: 'vault', icon: 'lock', route: 'Vault' },
  { name: 'timeCapsules', icon: 'clock', route: 'TimeCapsules' },
  { name: 'yearbook', icon: 'book', route: 'Yearbooks' },
  { name: 'familyTv', icon: 'tv', route: 'FamilyTv' },
  { name: 'discount', icon: 'shopping-bag', route: 'Shop' },
  { name: 'badge', icon: 'star', route: undefined },
] as const;

const HERO_HEIGHT = 140;

function PremiumHero({ premium: { isPremium, premiumUntil } }: { premium: Schemas['Premium'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Stack gap="xs" align="center">
        <Icon name="star-filled" size={32} color="celebration" />
        <Text variant="heading" color="onPrimary" align="center">
          {t(isPremium ? 'premium.activeTitle' : 'premium.heading')}
        </Text>
        <Text color="onPrimary" align="center">
          {isPremium && premiumUntil
            ? t('premium.activeUntil', { date: formatDate(new Date(premiumUntil)) })
            : t('premium.intro')}
        </Text>
      </Stack>
    </HeroCard>
  );
}

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const query = usePremium();

  function renderBenefit({ name, icon, route }: (typeof BENEFITS)[number]): ReactNode {
    return (
      <ListRow
        key={name}
        title={t(`premium.benefits.${name}.title`)}
        subtitle={t(`premium.benefits.${name}.summary`)}
        icon={icon}
        tone="celebration"
        onPress={
          query.data?.isPremium && route ? () => navigation.navigate(route, undefined, { pop: true }) : undefined
        }
      />
    );
  }

  return (
    <Screen title={t('premium.title')}>
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={HERO_HEIGHT} radius={radii.card} />
            <ListSkeleton rowCount={BENEFITS.length} />
          </>
        }
      >
        {(premium) => (
          <>
            <PremiumHero premium={premium} />
            {premium.playSuspension && <SuspendedSubscription suspension={premium.playSuspension} />}
            <ListGroup>{BENEFITS.map(renderBenefit)}</ListGroup>
            {!premium.isPremium &&
              !premium.playSuspension &&
              (premium.availableStores.includes(billing.store) ? (
                <PlanPicker premium={premium} />
              ) : (
                <Notice message={t('premium.errors.STORE_UNAVAILABLE')} />
              ))}
            <Notice tone="success" icon="heart" message={t('premium.afterLapse')} />
            <SubscriptionLinks premium={premium} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
