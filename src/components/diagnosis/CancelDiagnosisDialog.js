import { useDispatch } from 'react-redux';

import { draftDiscarded } from '../../utils/store/draftSlice';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Discarding the draft makes DiagnosisLayout leave the flow. */
export function CancelDiagnosisDialog({ onClose }) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      title="Cancel this diagnosis?"
      message="Nothing has been saved, so any readings so far will be lost."
      confirmLabel="Discard diagnosis"
      cancelLabel="Keep going"
      onConfirm={() => dispatch(draftDiscarded())}
      onCancel={onClose}
    />
  );
}
