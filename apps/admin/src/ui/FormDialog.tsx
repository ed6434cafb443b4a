import { useId, type ReactNode } from 'react';
import type { ErrorMessages } from '../api/errors';
import { Button } from './Button';
import { Form, type FormProps } from './Form';
import styles from './FormDialog.module.css';
import { Modal } from './Modal';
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
  isSubmitDisabled?: boolean;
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
    isSubmitDisabled,
    mutation,
    errorMessages,
    onSubmit,
    onClose,
    children,
  } = props;
  const titleId = useId();

  return (
    <Modal titleId={titleId} onClose={onClose}>
      <Form onSubmit={onSubmit}>
        <header className={styles.header}>
          <h2 id={titleId}>{title}</h2>
          {description && <p>{description}</p>}
        </header>
        {children}
        <RequestErrorAlert error={mutation.error} errorMessages={errorMessages} />
        <Row justify="end">
          <Button onClick={onClose}>Cancel</Button>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={isSubmitDisabled}
            isLoading={mutation.isPending}
          >
            {submitLabel}
          </Button>
        </Row>
      </Form>
    </Modal>
  );
}
