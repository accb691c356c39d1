import { createContext, useCallback, useContext, useState } from 'react';

import { ConfirmDialog } from '../components/ConfirmDialog';

const ConfirmationContext = createContext(null);

/**
 * @returns {(question: { title: string, message: string, confirmLabel: string, cancelLabel?: string })
 *   => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const confirm = useCallback(
    (question) => new Promise((resolve) => setRequest({ question, resolve })),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.question} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}
