import { ConfirmDialog } from './ConfirmDialog';

/** Asks before typed text is lost. */
export function DiscardDialog({ onDiscard, onCancel }) {
  return (
    <ConfirmDialog
      title="Discard what you typed?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
