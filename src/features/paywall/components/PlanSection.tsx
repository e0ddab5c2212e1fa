import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { Row } from '@/components/ui/Row';
import { useEntitlement } from '@/providers/EntitlementProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useRestorePurchases } from '../hooks/useRestorePurchases';
import { isSubscribed } from '../wording';

const HELD_PLANS = {
  yearly: 'Yearly plan',
  monthly: 'Monthly plan',
  lifetime: 'Lifetime plan',
  subscription: 'Subscription',
};

/** The top of Settings: which plan the user has, and the ways to the store. */
export function PlanSection(): ReactNode {
  const navigation = useNavigation();
  const { billing, links } = useServices();
  const ask = useAsk();
  const entitlement = useEntitlement();
  const { restore, isRestoring } = useRestorePurchases();
  const { isPro, productId, alsoSubscribed } = entitlement;
  const hasEverything = isPro && productId === 'lifetime';

  const manage = (): Promise<void> =>
    links.open(billing.manageUrl).catch(() =>
      ask({
        title: 'The store did not open',
        text: 'Open your phone’s app store, tap your picture, and look for Subscriptions.',
      }),
    );

  return (
    <>
      <Group>
        <Row
          icon="star"
          title={isPro ? 'Evendraw Pro' : 'Free plan'}
          detail={isPro ? HELD_PLANS[productId ?? 'subscription'] : 'See what Evendraw Pro adds'}
          onPress={hasEverything ? undefined : () => navigation.navigate('Paywall', {})}
        />
        {isSubscribed(entitlement) && (
          <Row
            icon="credit-card"
            title="Manage subscription"
            detail="Change or cancel in the store"
            mark="external-link"
            onPress={manage}
          />
        )}
        <Row
          icon="rotate-ccw"
          title="Restore purchases"
          detail={isRestoring ? 'Asking the store…' : undefined}
          mark={null}
          onPress={restore}
        />
      </Group>
      {alsoSubscribed && (
        <Notice
          ground="caution"
          text="You have Pro for life, but your subscription still renews. Tap Manage subscription and cancel it, or you will be charged again."
        />
      )}
    </>
  );
}
