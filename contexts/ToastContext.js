import { createContext, use, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SHOWN_MS = { success: 3000, info: 6000, danger: 8000 };

const SetToastContext = createContext(null);
const ToastStageContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [hosts, setHosts] = useState([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toast.dismiss, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const stage = useMemo(() => ({ toast, topHost: hosts.at(-1), setHosts }), [toast, hosts]);
  return (
    <SetToastContext value={setToast}>
      <ToastStageContext value={stage}>{children}</ToastStageContext>
    </SetToastContext>
  );
}

/**
 * Gives `showToast(message, { tone: 'success' | 'info' | 'danger', action: { label, onPress } })`.
 * With no message it withdraws the caller's last toast, so that an error does not outlive its retry.
 */
export function useToast() {
  const setToast = use(SetToastContext);
  const last = useRef(null);
  return useCallback(
    (message, { tone = 'success', action } = {}) => {
      const dismiss = () => setToast((shown) => (shown === toast ? null : shown));
      const toast = message ? { message, tone, action, dismiss } : null;
      if (toast) setToast(toast);
      else last.current?.dismiss();
      last.current = toast;
    },
    [setToast],
  );
}

/** For the hosts: the `toast`, and those that would show it in place of the page, of which the latest does. */
export const useToastStage = () => use(ToastStageContext);
