import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { ModalSheet } from './ModalSheet';
import { RequestErrorAlert } from './RequestErrorAlert';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel: string;
  onCancel: () => void;
  /** The failure of the confirmed request. */
  error?: Error | null;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactNode {
  const { isOpen, title, message, confirmButton, cancelLabel, onCancel, error = null } = props;
  const footer = (
    <>
      <Button {...confirmButton} />
      <Button variant="text" label={cancelLabel} onPress={onCancel} />
    </>
  );
  return (
    <ModalSheet isOpen={isOpen} title={title} onClose={onCancel} footer={footer}>
      <Text color="$textSecondary">{message}</Text>
      <RequestErrorAlert error={error} />
    </ModalSheet>
  );
}
