import { createContext, use, useCallback, useEffect, useState } from 'react';

const SHOWN_MS = { success: 3000, info: 6000, danger: 8000 };

const ShowToastContext = createContext(null);
const CurrentToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, { tone = 'success', action } = {}) => {
    setToast({ message, tone, action, dismiss: () => setToast(null) });
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(toast.dismiss, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Gives `showToast(message, { tone: 'success' | 'info' | 'danger', action: { label, onPress } })`. */
export const useToast = () => use(ShowToastContext);

export const useCurrentToast = () => use(CurrentToastContext);
