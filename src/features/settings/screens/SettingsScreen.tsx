import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { BelowFold } from '@/components/ui/layout/BelowFold';
import { Screen } from '@/components/ui/layout/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';

import { AboutSection } from '../components/AboutSection';
import { AllowanceSection } from '../components/AllowanceSection';
import { DeleteDataRow } from '../components/DeleteDataRow';
import { DisplaySection } from '../components/DisplaySection';
import { RecordsSection } from '../components/RecordsSection';

/** The parts that belong to other features. */
type SettingsScreenProps = Record<'plan' | 'reminders' | 'lock', ReactNode>;

export function SettingsScreen({ plan, reminders, lock }: SettingsScreenProps): ReactNode {
  return (
    <Screen kind="tab" title="Settings">
      {plan}
      <DisplaySection />
      <AllowanceSection />
      <BelowFold>
        <RecordsSection />
        <SectionTitle title="On this phone" />
        {reminders}
        {lock}
        <AboutSection />
        <Group>
          <DeleteDataRow />
        </Group>
      </BelowFold>
    </Screen>
  );
}
