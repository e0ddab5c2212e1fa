import { useShowMessage } from '@/components/ui/messages/MessageProvider';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { useTask } from '@/components/ui/useTask';
import { useServices } from '@/providers/ServicesProvider';
import { STORE_UNREACHABLE } from '@/services/billing/types';

export function useRestorePurchases(): { restore: () => Promise<unknown>; isRestoring: boolean } {
  const { billing } = useServices();
  const ask = useAsk();
  const showMessage = useShowMessage();
  const { run, isBusy } = useTask(() => ask({ title: 'Not restored', text: STORE_UNREACHABLE }));

  const askStore = async (): Promise<void> => {
    const { isPro } = await billing.restore();
    if (isPro) return showMessage({ text: 'Evendraw Pro is restored.' });
    void ask({
      title: 'Nothing was restored',
      text: 'Check that this phone is signed in to the store account that bought Evendraw Pro, and that the plan has not ended.',
    });
  };

  return { restore: () => run(askStore), isRestoring: isBusy };
}
