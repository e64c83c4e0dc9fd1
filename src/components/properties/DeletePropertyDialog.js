import { useToast } from '../../hooks/useToast';
import { deleteProperty } from '../../utils/store/propertyActions';
import { DeleteDialog } from '../common/ConfirmDialog';

export function DeletePropertyDialog({ property, onClose }) {
  const showToast = useToast();
  return (
    <DeleteDialog
      title="Delete this property?"
      message={`“${property.name}” goes with its diagnoses, sound maps, wall tests and verifications. This cannot be undone.`}
      deleteAction={deleteProperty(property.id)}
      onDeleted={() => showToast('Property deleted')}
      onClose={onClose}
    />
  );
}
