import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ProRow } from '@/components/ledger/ProRow';
import { useSave } from '@/components/ledger/useSave';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { setPreferences } from '@/domain/preferences';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';

import { Section } from './Section';

const AUTO_RECALCULATE = {
  icon: 'refresh-cw',
  title: 'Auto-recalculate',
  detail: 'Sets each new year’s allowance without asking',
} as const;

export function AllowanceSection(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { save } = useSave();
  const { rate, year, base, baseSource } = useYearPlan();
  const { autoRecalc, regulars } = useAccess();
  return (
    <Section title="Planning">
      <Row
        icon="percent"
        title="Allowance"
        detail={`${format.percent(rate)} in ${year}`}
        onPress={() => navigation.navigate('Allowance')}
      />
      <Row
        icon="repeat"
        title="Regular withdrawals"
        detail={`${regulars.length || 'None'} set up`}
        onPress={() => navigation.navigate('Regulars')}
      />
      <ProRow
        wanted="plan"
        icon="layers"
        title="Plan base"
        detail={baseSource === 'balances' ? 'Start-of-year total' : `Custom amount, ${format.money(base)}`}
        onPress={() => navigation.navigate('PlanBase')}
      />
      <ProRow wanted="plan" {...AUTO_RECALCULATE}>
        <SwitchRow
          {...AUTO_RECALCULATE}
          isOn={autoRecalc}
          onChange={(isOn) => save(setPreferences({ autoRecalc: isOn }))}
        />
      </ProRow>
    </Section>
  );
}
