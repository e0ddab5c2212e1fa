import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CalendarDate, RegularWithdrawal } from '@/domain/model';

export type TabRoutes = {
  Home: undefined;
  Accounts: undefined;
  Pace: undefined;
  'Rate Lab': undefined;
  Settings: undefined;
};

// Declared globally, so that a feature can navigate without importing from above itself.
declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Setup: undefined;
      Recovery: undefined;
      RestoreBackup: undefined;
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
      /** A saved entry, a regular withdrawal's next due date, or a new entry from an optional account. */
      LogWithdrawal: { id?: string; regularId?: string; accountId?: string };
      Withdrawals: { year?: number; month?: number; accountId?: string };
      /** Those due by today, or by an earlier day. */
      DueWithdrawals: { until?: CalendarDate };
      Regulars: undefined;
      EditRegular: { regular: RegularWithdrawal; isNew?: boolean };
      OneAccount: { id: string };
      AccountEditor: { id?: string };
      /** Every account on show, or just this one. */
      UpdateBalances: { accountId?: string };
      Minimum: { accountId: string; minimumId?: string };
      Allowance: undefined;
      PlanBase: undefined;
      History: undefined;
      PaceOfYear: { year: number };
      Reports: undefined;
      Currency: undefined;
      Backup: undefined;
      Paywall: { wanted?: 'accounts' | 'history' | 'reports' | 'reminders' | 'lock' | 'plan' };
      Legal: { page: 'terms' | 'privacy' | 'disclaimer' };
    }
  }
}

export type StackRoutes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};
