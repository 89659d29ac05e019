import type { SubscriptionPlan } from '@tokkun/contract';
import { useEffect, useState, type ReactNode } from 'react';

import { LegalLinks } from '../features/auth/LegalLinks';
import { useAccess, useRead } from '../features/data';
import { billedPrice, Offer } from '../features/paywall/Offer';
import { OwnPreview } from '../features/paywall/OwnPreview';
import { usePurchases } from '../features/paywall/usePurchases';
import { VersusStage } from '../features/paywall/VersusStage';
import type { ScreenProps } from '../navigation/types';
import { readPaywallPreview } from '../queries/game/readPaywallPreview';
import { useWorld } from '../theme/WorldProvider';
import { Button, PageTitle, Row, Screen, Stack, Text } from '../ui';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { name, classTitle } = useWorld();
  const access = useAccess();
  const preview = useRead(readPaywallPreview).data;
  const { products, buy, restore } = usePurchases();
  const [plan, setPlan] = useState<SubscriptionPlan>('annual');
  const product = products.data?.find((offered) => offered.plan === plan) ?? products.data?.[0];

  useEffect(() => {
    if (access === 'active') navigation.goBack();
  }, [access, navigation]);

  return (
    <Screen
      hero={<VersusStage boss={preview?.fight.boss} />}
      footer={
        <>
          {product && (
            <>
              <Text variant="caption" center>
                {billedPrice(product)}. Renews until you cancel.
              </Text>
              <Button label="Subscribe" busy={buy.busy} onPress={() => buy.run(product.plan)} />
            </>
          )}
          <Row gap="sm">
            <Button
              label="Restore"
              variant="secondary"
              small
              grow
              busy={restore.busy}
              onPress={restore.run}
            />
            <Button label="Close" variant="secondary" small grow onPress={navigation.goBack} />
          </Row>
        </>
      }
    >
      <PageTitle
        title={access === 'lapsed' ? `Return to ${name}` : `Enter ${name}`}
        subtitle={
          access === 'lapsed'
            ? `All you earned is waiting, ${classTitle}.`
            : `Your plan is ready, ${classTitle}.`
        }
      />
      <Offer products={products} selected={product?.plan} onSelect={setPlan} />
      {preview && <OwnPreview {...preview} />}
      <Stack>
        <Text variant="caption" center>
          Your app store account is charged when you confirm, and again for each new period unless
          you cancel in the store at least 24 hours before it begins.
        </Text>
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
