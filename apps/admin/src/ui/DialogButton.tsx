import { useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Button, type ButtonProps } from './Button';

interface DialogButtonProps extends Omit<ButtonProps, 'onClick'> {
  renderDialog: (onClose: () => void) => ReactNode;
}

/** Mounts its dialog on each press, so the dialog's form starts from current values. */
export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen &&
        createPortal(
          renderDialog(() => setIsOpen(false)),
          document.body,
        )}
    </>
  );
}
