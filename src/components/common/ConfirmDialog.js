import { useSave } from '../../hooks/useSave';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';

/** Asks before something is discarded or deleted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  return (
    <Dialog title={title} message={message} isBusy={isBusy} onDismiss={onCancel}>
      <ErrorNotice message={errorMessage} />
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onCancel} />
    </Dialog>
  );
}

/** Confirms, then runs the thunk `deleteAction`. A failed write is shown and can be retried. */
export function DeleteDialog({
  title,
  message,
  confirmLabel = 'Delete',
  deleteAction,
  onDeleted,
  onClose,
}) {
  const { runSave, isSaving, errorMessage } = useSave();

  async function confirmDelete() {
    if (!(await runSave(deleteAction))) return;
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      isBusy={isSaving}
      errorMessage={errorMessage}
      onConfirm={confirmDelete}
      onCancel={onClose}
    />
  );
}
