import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useToast } from '../../hooks/useToast';
import { selectSettings } from '../../utils/store/selectors';
import { resetCalibration } from '../../utils/store/settingsActions';
import { formatDateTime, formatSignedDb } from '../../utils/wording/format';
import { Button } from '../common/Button';
import { DeleteDialog } from '../common/ConfirmDialog';
import { ListCard, ListRow } from '../common/ListRow';

/** The offset in use, with Reset once the phone has been calibrated. */
export function CalibrationStatus() {
  const { calibrationOffsetDb, calibratedAt } = useSelector(selectSettings);
  const showToast = useToast();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const resetButton = (
    <Button
      label="Reset"
      spokenLabel="Reset calibration"
      variant="secondary"
      isCompact
      onPress={() => setIsConfirmingReset(true)}
    />
  );
  return (
    <>
      <ListCard>
        {calibratedAt ? (
          <ListRow
            title={`Offset ${formatSignedDb(calibrationOffsetDb)}`}
            message={formatDateTime(calibratedAt)}
            trailing={resetButton}
          />
        ) : (
          <ListRow title="Uncalibrated" message="No offset is applied" valueText="0 dB" />
        )}
      </ListCard>
      {isConfirmingReset && (
        <DeleteDialog
          title="Reset the calibration?"
          message="The offset returns to 0 dB. Saved measurements keep the offset they were taken with."
          confirmLabel="Reset"
          deleteAction={resetCalibration()}
          onDeleted={() => showToast('Calibration reset to 0 dB')}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
