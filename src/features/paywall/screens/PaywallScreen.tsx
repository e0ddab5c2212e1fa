import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useEntitlement } from '@/providers/EntitlementProvider';
import { useTheme } from '@/providers/ThemeProvider';
import type { ProductId } from '@/services/billing/types';

import { BenefitsCard } from '../components/BenefitsCard';
import { OutcomeNotice } from '../components/OutcomeNotice';
import { PaywallLinks } from '../components/PaywallLinks';
import { PlanChoices } from '../components/PlanChoices';
import { useProducts } from '../hooks/useProducts';
import { usePurchase } from '../hooks/usePurchase';
import { paymentTerms } from '../wording';

type Params = ReactNavigation.RootParamList['Paywall'];

// With larger text, Buy and its terms scroll with the plans, or they would leave no room for them.
const LARGEST_PINNED_TEXT = 1.2;

export function PaywallScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const entitlement = useEntitlement();
  const isPinned = useTheme().textScale <= LARGEST_PINNED_TEXT;
  const { data: products, isError, isFetching, refetch } = useProducts();
  const { buy, isBuying, outcome } = usePurchase();
  const [preferred, setPreferred] = useState<ProductId>('yearly');
  const product = products?.find(({ id }) => id === preferred) ?? products?.[0];
  const chosen = product?.id ?? preferred;
  const isHeld = entitlement.isPro && entitlement.productId === chosen;

  const checkout = (
    <>
      <OutcomeNotice outcome={outcome} />
      <Button
        label="Buy"
        busy={isBuying}
        disabledReason={isHeld ? 'You have this plan. Choose another to change it.' : undefined}
        onPress={() => buy(chosen)}
      />
      {!isHeld && (product ?? isFetching) && (
        <Text variant="caption" centred>
          {product ? paymentTerms(product, entitlement) : 'Getting prices from the store…'}
        </Text>
      )}
    </>
  );

  return (
    <Screen kind="form" title="Evendraw Pro" footer={isPinned && checkout}>
      <BenefitsCard wanted={route.params.wanted} />
      {isError && (
        <Notice
          announced
          ground="caution"
          icon="wifi-off"
          text="The prices did not load. Check that you are online."
          mainAction={{ label: 'Try again', onPress: () => refetch() }}
        />
      )}
      <PlanChoices products={products} chosen={chosen} onChoose={setPreferred} />
      {!isPinned && checkout}
      <Text variant="caption" tone="secondary" centred>
        Without Pro, Evendraw stays free for two accounts and the current year.
      </Text>
      <PaywallLinks />
    </Screen>
  );
}
