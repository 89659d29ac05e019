import type { SubscriptionPlan } from '@tokkun/contract';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import type { Product } from '../../services/billing';
import { Badge, Button, Card, ChoiceCard, Spinner, Stack, Text } from '../../ui';
import { PURCHASE_SETBACKS, setbackOf, type Purchases } from './usePurchases';

const PERIODS: Record<SubscriptionPlan, string> = { monthly: 'month', annual: 'year' };

export const billedPrice = ({ displayPrice, plan }: Product): string =>
  `${displayPrice} a ${PERIODS[plan]}`;

function annualSavingPercent(products: Product[]): number {
  const monthly = products.find(({ plan }) => plan === 'monthly');
  const annual = products.find(({ plan }) => plan === 'annual');
  return monthly && annual ? Math.floor(100 * (1 - annual.price / (12 * monthly.price))) : 0;
}

interface OfferProps {
  products: Purchases['products'];
  selected: SubscriptionPlan | undefined;
  onSelect(plan: SubscriptionPlan): void;
}

export function Offer({ products, selected, onSelect }: OfferProps): ReactNode {
  if (!products.data) return <MissingOffer products={products} />;
  const saving = annualSavingPercent(products.data);
  return (
    <Stack role="radiogroup" aria-label="Subscription" gap="sm">
      {products.data.map((product) => (
        <ChoiceCard
          key={product.plan}
          title={upperFirst(product.plan)}
          description={billedPrice(product)}
          badge={
            product.plan === 'annual' &&
            saving > 0 && <Badge label={`Save ${saving}%`} tone="gold" />
          }
          selected={product.plan === selected}
          onSelect={() => onSelect(product.plan)}
        />
      ))}
    </Stack>
  );
}

function MissingOffer({ products }: Pick<OfferProps, 'products'>): ReactNode {
  if (products.isFetching) return <Spinner />;
  return (
    <Card tone="gold">
      {products.isPaused ? (
        <Text>You are offline. Connect to see prices and subscribe.</Text>
      ) : setbackOf(products.error) === 'unavailable' ? (
        <Text>
          {PURCHASE_SETBACKS.unavailable} If your account already has access, tap Restore.
        </Text>
      ) : (
        <>
          <Text>The store’s prices could not be loaded.</Text>
          <Button label="Try again" variant="secondary" small onPress={products.refetch} />
        </>
      )}
    </Card>
  );
}
