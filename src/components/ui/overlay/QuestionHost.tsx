import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { createRequiredContext } from '@/providers/requiredContext';

import { Button, type ButtonKind } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { OverlayHost } from './Overlay';

export interface Question<Answer> {
  title: string;
  text: string;
  /** Shown under the text, such as figures before and after. */
  content?: ReactNode;
  answers?: { value: Answer; label: string; detail?: string; kind?: ButtonKind }[];
  /** "Cancel" by default, or "OK" where there are no answers. */
  cancelLabel?: string;
}

/** Resolves with the chosen answer, or undefined when the dialog is cancelled or closed. */
type Ask = <const Answer>(question: Question<Answer>) => Promise<Answer | undefined>;

const [AskContext, useAsk] = createRequiredContext<Ask>('Questions');
export { useAsk };

/** Hosts every overlay, and lets any code ask the user a question and await the answer. */
export function QuestionHost({ children }: PropsWithChildren): ReactNode {
  const [dialogs, setDialogs] = useState<ReactNode[]>([]);

  const ask: Ask = (question) =>
    new Promise((resolve) => {
      const dialog = (
        <QuestionDialog
          key={question.title}
          question={question}
          onAnswer={(answer) => {
            setDialogs((waiting) => waiting.filter((other) => other !== dialog));
            resolve(answer);
          }}
        />
      );
      setDialogs((waiting) => [...waiting, dialog]);
    });

  return (
    <AskContext value={ask}>
      <OverlayHost>
        {children}
        {dialogs[0]}
      </OverlayHost>
    </AskContext>
  );
}

interface QuestionDialogProps<Answer> {
  question: Question<Answer>;
  onAnswer: (answer: Answer | undefined) => void;
}

function QuestionDialog<Answer>({ question, onAnswer }: QuestionDialogProps<Answer>): ReactNode {
  const { title, text, content, answers, cancelLabel } = question;
  const cancel = (): void => onAnswer(undefined);
  return (
    <Dialog title={title} onClose={cancel}>
      <Text>{text}</Text>
      {content}
      {answers?.map(({ value, ...button }) => (
        <Button key={button.label} {...button} onPress={() => onAnswer(value)} />
      ))}
      <Button
        label={cancelLabel ?? (answers ? 'Cancel' : 'OK')}
        kind={answers ? 'quiet' : 'primary'}
        onPress={cancel}
      />
    </Dialog>
  );
}
