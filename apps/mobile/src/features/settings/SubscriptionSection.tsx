import { useNavigation } from '@react-navigation/native';
import { localDateOf } from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup, ListRow, Section } from '../../ui';
import { formatDate } from '../../utils/format';
import { useAccess, useAccount, useOpenLink } from '../data';
import { useGraceEnd } from '../paywall/useGraceEnd';
import { formatMoment } from '../transfer/formatMoment';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionSection(): ReactNode {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const access = useAccess();
  const entitlement = useStore(useAccount().entitlement);
  const graceEnd = useGraceEnd();

  function describeStatus(): string | undefined {
    if (access === 'locked') return 'Open your plan and your world';
    if (entitlement?.hasGraceEnded) return 'Already renewed? Go online so that Tokkun can check.';
    if (access === 'lapsed') return 'Your subscription has ended. Your data stays yours.';
    if (graceEnd !== null) return `Go online by ${formatMoment(graceEnd)} to keep training`;
    if (!entitlement?.expiresAt) return undefined;
    return `Paid until ${formatDate(localDateOf(Date.parse(entitlement.expiresAt)), 'D MMMM YYYY')}`;
  }

  return (
    <Section title="Subscription">
      <ListGroup>
        {access === 'active' ? (
          <ListRow
            icon="checkmark-circle-outline"
            title={`${upperFirst(entitlement?.plan ?? 'active')} subscription`}
            subtitle={describeStatus()}
          />
        ) : (
          <ListRow
            icon="lock-open-outline"
            title={access === 'lapsed' ? 'Renew' : 'Subscribe'}
            subtitle={describeStatus()}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <ListRow
          icon="card-outline"
          title="Manage subscription"
          subtitle="Opens your app store"
          onPress={() => openLink(STORE_SUBSCRIPTIONS_URL)}
        />
      </ListGroup>
    </Section>
  );
}
