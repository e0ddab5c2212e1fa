import type { ReactNode } from 'react';

import { LockSettings } from '@/features/lock/components/LockSettings';
import { PlanSection } from '@/features/paywall/components/PlanSection';
import { ReminderSettings } from '@/features/reminders/components/ReminderSettings';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';

export function SettingsRoute(): ReactNode {
  return <SettingsScreen plan={<PlanSection />} reminders={<ReminderSettings />} lock={<LockSettings />} />;
}
