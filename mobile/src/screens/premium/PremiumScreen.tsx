import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { BENEFIT_ICONS, type Benefit } from '../../components/premium/benefits';
import { PlanPicker } from '../../components/premium/PlanPicker';
import { SubscriptionLinks } from '../../components/premium/SubscriptionLinks';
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

const BENEFIT_ROUTES = {
  vault: 'Vault',
  timeCapsules: 'TimeCapsules',
  yearbook: 'Yearbooks',
  familyTv: 'FamilyTv',
  discount: 'Shop',
  badge: undefined,
} as const;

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

  function renderBenefit(benefit: Benefit): ReactNode {
    const route = BENEFIT_ROUTES[benefit];
    return (
      <ListRow
        key={benefit}
        title={t(`premium.benefits.${benefit}.title`)}
        subtitle={t(`premium.benefits.${benefit}.summary`)}
        icon={BENEFIT_ICONS[benefit]}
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
            <ListSkeleton rowCount={6} />
          </>
        }
      >
        {(premium) => (
          <>
            <PremiumHero premium={premium} />
            <ListGroup>{(Object.keys(BENEFIT_ICONS) as Benefit[]).map(renderBenefit)}</ListGroup>
            {!premium.isPremium &&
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
