import type { ReactNode } from 'react';

import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';

export function SettingsRoute(): ReactNode {
  return <SettingsScreen />;
}
