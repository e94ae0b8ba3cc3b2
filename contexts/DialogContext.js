import { createContext, use, useCallback, useState } from 'react';
import { useSession } from './SessionContext';

const ConfirmContext = createContext(null);
const CurrentQuestionContext = createContext(null);

export function DialogProvider({ children }) {
  const { uid } = useSession();
  const [question, setQuestion] = useState(null);

  // A question must not outlive the session that it was put to.
  if (question && question.uid !== uid) setQuestion(null);

  const confirm = useCallback(
    ({ signal, ...wording }) =>
      new Promise((resolve) => {
        function answer(isYes) {
          setQuestion(null);
          resolve(isYes);
        }
        setQuestion({ ...wording, uid, answer });
        signal?.addEventListener('abort', () => setQuestion((shown) => (shown?.answer === answer ? null : shown)));
      }),
    [uid],
  );

  return (
    <ConfirmContext value={confirm}>
      <CurrentQuestionContext value={question}>{children}</CurrentQuestionContext>
    </ConfirmContext>
  );
}

/**
 * Gives `confirm({ title, message, confirmLabel, cancelLabel, isDestructive, signal })`, which resolves to the answer.
 * Aborting `signal` withdraws the question unanswered.
 */
export const useConfirm = () => use(ConfirmContext);

export const useCurrentQuestion = () => use(CurrentQuestionContext);
