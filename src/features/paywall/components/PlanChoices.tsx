import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { useEntitlement } from '@/providers/EntitlementProvider';
import { PRODUCT_IDS } from '@/services/billing/catalog';
import type { Product, ProductId } from '@/services/billing/types';

import { PLANS, priceWithPeriod } from '../wording';

interface PlanChoicesProps {
  /** What the store has on sale. Until that is known, every plan is listed without a price. */
  products: Product[] | undefined;
  chosen: ProductId;
  onChoose: (id: ProductId) => void;
}

export function PlanChoices({ products, chosen, onChoose }: PlanChoicesProps): ReactNode {
  const { isPro, productId } = useEntitlement();
  return (
    <Group radioLabel="Plan">
      {PRODUCT_IDS.map((id) => {
        const product = products?.find((candidate) => candidate.id === id);
        if (products && !product) return null;
        return (
          <ChoiceRow
            key={id}
            role="radio"
            title={PLANS[id].title}
            value={product && priceWithPeriod(product)}
            detail={isPro && id === productId ? 'Your plan now' : (product?.trialLabel ?? PLANS[id].detail)}
            checked={id === chosen}
            onPress={() => onChoose(id)}
          />
        );
      })}
    </Group>
  );
}
