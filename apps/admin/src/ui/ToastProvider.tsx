'use client';

import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ToastContext } from './toast-context';
import styles from './ToastProvider.module.css';

const TOAST_DURATION_MS = 5000;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that a repeated message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <div role="status">{toast && <p className={styles.toast}>{toast.message}</p>}</div>
    </ToastContext>
  );
}
