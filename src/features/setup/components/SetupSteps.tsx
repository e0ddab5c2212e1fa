import { type ReactNode, useState } from 'react';

import { useRateForm } from '@/components/ledger/useRateForm';
import { useSaveFailure } from '@/components/ledger/useSaveFailure';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/layout/Page';
import { useTask } from '@/components/ui/useTask';
import { totalBalance } from '@/domain/accounts';
import { useLedgerActions } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { useSetupAccounts } from '../hooks/useSetupAccounts';
import { useStep } from '../hooks/useStep';
import { AccountsStep } from './AccountsStep';
import { FirstStep, type FirstStepProps } from './FirstStep';
import { RateStep } from './RateStep';
import { StepHeader } from './StepHeader';
import { SummaryStep } from './SummaryStep';

const STARTING_RATE = 400;

/** Holds every answer, so that none is lost between steps. */
export function SetupSteps({ currency, onChangeCurrency }: FirstStepProps): ReactNode {
  const { setUp } = useLedgerActions();
  const { haptics } = useServices();
  const { isCramped } = useTheme();
  const { run, isBusy } = useTask(useSaveFailure());
  const { step, goNext, goBack } = useStep();
  const { form, accounts, problem } = useSetupAccounts();
  const rateForm = useRateForm(STARTING_RATE);
  const [isAccepted, setAccepted] = useState(false);

  const answers = { currency, accounts, rate: rateForm.rate ?? STARTING_RATE };
  const steps = [
    { content: <FirstStep currency={currency} onChangeCurrency={onChangeCurrency} /> },
    { content: <AccountsStep form={form} />, problem },
    { content: <RateStep form={rateForm} base={totalBalance(accounts)} />, problem: rateForm.problem },
    {
      content: <SummaryStep answers={answers} isAccepted={isAccepted} onAccept={setAccepted} />,
      problem: isAccepted ? undefined : 'Tick “I understand” to finish',
    },
  ];
  const finish = async (): Promise<void> => {
    if (await run(() => setUp(answers))) haptics.tick();
  };
  const action =
    step === steps.length - 1 ? { label: 'Finish', onPress: finish } : { label: 'Next', onPress: goNext };
  const button = <Button {...action} busy={isBusy} disabledReason={steps[step]?.problem} />;

  return (
    <Page
      // Each step starts at its top.
      key={step}
      header={<StepHeader step={step} count={steps.length} onBack={goBack} />}
      // In very large text, a pinned reason and the keyboard would leave no room for the fields.
      footer={!isCramped && button}
    >
      {steps[step]?.content}
      {isCramped && button}
    </Page>
  );
}
