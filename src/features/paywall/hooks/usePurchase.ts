import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useShowMessage } from '@/components/ui/messages/MessageProvider';
import { useTask } from '@/components/ui/useTask';
import { useEntitlement } from '@/providers/EntitlementProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { ProductId, PurchaseOutcome } from '@/services/billing/types';

export type Outcome = PurchaseOutcome | 'unreachable';

interface Purchase {
  buy: (productId: ProductId) => Promise<unknown>;
  isBuying: boolean;
  /** How the last try ended. */
  outcome: Outcome | undefined;
}

/** Leaves the Paywall once a plan is gained, whether bought, restored or approved later. */
export function usePurchase(): Purchase {
  const { billing } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showMessage = useShowMessage();
  const { isPro, productId } = useEntitlement();
  const [planAtOpening] = useState(isPro ? productId : undefined);
  const [outcome, setOutcome] = useState<Outcome>();
  const { run, isBusy } = useTask(() => setOutcome('unreachable'));
  // A change between subscriptions can wait for the next renewal, so the entitlement alone may not show it.
  const hasGainedPlan = outcome === 'purchased' || (isPro && productId !== planAtOpening);

  useEffect(() => {
    if (!hasGainedPlan || !isFocused) return;
    showMessage({ text: 'Thank you. You have Evendraw Pro.' });
    navigation.goBack();
  }, [hasGainedPlan, isFocused, navigation, showMessage]);

  const buy: Purchase['buy'] = (id) =>
    run(async () => {
      setOutcome(undefined);
      setOutcome((await billing.purchase(id)).outcome);
    });

  return { buy, isBuying: isBusy, outcome };
}
