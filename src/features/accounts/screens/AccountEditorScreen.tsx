import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AccountFields } from '@/components/ledger/AccountFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/layout/Screen';

import { AllowanceStaysNote } from '../components/AllowanceStaysNote';
import { useAccountEditor } from '../hooks/useAccountEditor';

type Params = ReactNavigation.RootParamList['AccountEditor'];

export function AccountEditorScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const { control, submit, isSaving } = useAccountEditor(params.id);
  const isNew = params.id === undefined;
  return (
    <Screen
      kind="form"
      title={isNew ? 'Add account' : 'Edit account'}
      footer={<Button label="Save" busy={isSaving} onPress={submit} />}
    >
      <AccountFields control={control} index={0} isNew={isNew} />
      {!isNew && <AllowanceStaysNote />}
    </Screen>
  );
}
