import { getCountermeasure } from '../../utils/acoustics/countermeasures';
import { deleteVerification } from '../../utils/store/verificationActions';
import { DeleteDialog } from '../common/ConfirmDialog';

export function DeleteVerificationDialog({ verification, onClose }) {
  const { name } = getCountermeasure(verification.countermeasureId);
  return (
    <DeleteDialog
      title="Delete this verification?"
      message={`${name}: its Before and After will be removed. The diagnosis stays.`}
      deleteAction={deleteVerification(verification.id)}
      onClose={onClose}
    />
  );
}
