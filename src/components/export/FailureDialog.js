import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

// There is no retry button: iOS cannot present a system sheet while this dialog is closing.
export function FailureDialog({ title, message, onClose }) {
  return (
    <Dialog title={title} message={message} onDismiss={onClose}>
      <Button label="OK" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

/** Shows the failure of a `share` from useFileShare, if it has one. */
export function ShareFailureDialog({ share, title }) {
  if (!share.hasFailed) return null;
  return (
    <FailureDialog
      title={title}
      message="Check that the phone has some free space, then try again. Your data is safe."
      onClose={share.dismissFailure}
    />
  );
}
