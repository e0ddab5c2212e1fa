import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';

import { createRequiredContext } from '@/providers/requiredContext';
import { useServices } from '@/providers/ServicesProvider';

/** What just happened, in a sentence. */
export interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

// Long enough to find one's glasses, read it twice and decide.
const SHOWN_FOR_MS = 45_000;

const MessageContext = createContext<Message | undefined>(undefined);
const [ShowContext, useShowMessage] =
  createRequiredContext<(message: Message | undefined) => void>('Messages');
export { useShowMessage };

export function MessageProvider({ children }: PropsWithChildren): ReactNode {
  const { screenReader } = useServices();
  const [message, setMessage] = useState<Message>();

  useEffect(() => {
    if (!message) return undefined;
    screenReader.announce(
      message.action ? `${message.text} ${message.action.label} is at the foot of the screen.` : message.text,
    );
    const timer = setTimeout(() => setMessage(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message, screenReader]);

  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

export function useCurrentMessage(): Message | undefined {
  return use(MessageContext);
}
