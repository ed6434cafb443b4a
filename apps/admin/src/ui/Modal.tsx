import { useLayoutEffect, useRef, type KeyboardEvent, type ReactNode, type SyntheticEvent } from 'react';
import styles from './Modal.module.css';

interface ModalProps {
  titleId: string;
  onClose: () => void;
  children: ReactNode;
}

/** A native dialog that is open while mounted. Escape asks before it discards typed text. */
export function Modal({ titleId, onClose, children }: ModalProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const hasTypedTextRef = useRef(false);

  // A layout effect's cleanup runs before the element is removed, so `close` can restore the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleInput({ nativeEvent }: SyntheticEvent): void {
    // Radio buttons, checkboxes and selects dispatch a plain `Event`.
    if (nativeEvent instanceof InputEvent) hasTypedTextRef.current = true;
  }

  // Not `onCancel`, because browsers do not let a page cancel that event twice in a row.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || !hasTypedTextRef.current) return;
    event.preventDefault();
    if (window.confirm('Discard what you have typed?')) onClose();
  }

  function handleClose(event: SyntheticEvent<HTMLDialogElement>): void {
    // Strict Mode repeats the effect, and the event of its `close` arrives when the dialog is open again.
    if (!event.currentTarget.open) onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={titleId}
      onInput={handleInput}
      onKeyDown={handleKeyDown}
      onClose={handleClose}
    >
      {children}
    </dialog>
  );
}
