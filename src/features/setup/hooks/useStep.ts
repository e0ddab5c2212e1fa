import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** The step on show, from 0. Android's Back goes to the one before. */
export function useStep(): { step: number; goNext: () => void; goBack: () => void } {
  const { backButton } = useServices();
  const [step, setStep] = useState(0);
  useEffect(() => (step > 0 ? backButton.capture(() => setStep(step - 1)) : undefined), [backButton, step]);
  return { step, goNext: () => setStep(step + 1), goBack: () => setStep(step - 1) };
}
