import { useId, useLayoutEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import type { ErrorMessages } from '../api/errors';
import { Button } from './Button';
import { Form, type FormProps } from './Form';
import styles from './FormDialog.module.css';
import { RequestErrorAlert } from './RequestErrorAlert';
import { Row } from './Row';

export interface DialogProps {
  onClose: () => void;
}

interface FormDialogProps extends DialogProps, FormProps {
  title: string;
  description?: ReactNode;
  submitLabel: string;
  isDestructive?: boolean;
  mutation: { isPending: boolean; error: Error | null };
  errorMessages?: ErrorMessages;
}

/** A modal form that is open while mounted. Without `children` it is a confirmation. */
export function FormDialog(props: FormDialogProps): ReactNode {
  const {
    title,
    description,
    submitLabel,
    isDestructive,
    mutation,
    errorMessages,
    onSubmit,
    onClose,
    children,
  } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  // A layout effect's cleanup runs before the element is removed, so `close` can restore the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleClose(event: SyntheticEvent<HTMLDialogElement>): void {
    // Strict Mode repeats the effect, and the event of its `close` arrives when the dialog is open again.
    if (!event.currentTarget.open) onClose();
  }

  return (
    <dialog ref={dialogRef} className={styles.dialog} aria-labelledby={titleId} onClose={handleClose}>
      <Form onSubmit={onSubmit}>
        <header className={styles.header}>
          <h2 id={titleId}>{title}</h2>
          {description && <p>{description}</p>}
        </header>
        {children}
        <RequestErrorAlert error={mutation.error} errorMessages={errorMessages} />
        <Row justify="end">
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant={isDestructive ? 'danger' : 'primary'} isLoading={mutation.isPending}>
            {submitLabel}
          </Button>
        </Row>
      </Form>
    </dialog>
  );
}
