import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CALIBRATION_DURATION_SEC } from '../../utils/acoustics/calibration';
import { selectSettings } from '../../utils/store/selectors';
import { formatDb, formatSignedDb } from '../../utils/wording/format';
import { CALIBRATION_FAULT_TEXTS } from '../../utils/wording/settings';
import { CaptureNotice } from '../common/CaptureNotice';
import { CaptureRing } from '../common/CaptureRing';
import { EmptyState } from '../common/EmptyState';
import { FaultNotice } from '../common/FaultNotice';
import { PageHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { CalibrationDrawing } from './CalibrationDrawing';
import { CalibrationStatus } from './CalibrationStatus';

// Each step takes useCalibration's `calibration` and is the body of one of its phases.

export function ReadyStep({ calibration: { capture, faultCode } }) {
  return (
    <>
      <CaptureNotice capture={capture} />
      {faultCode && <FaultNotice {...CALIBRATION_FAULT_TEXTS[faultCode]} />}
      <PageHeading
        title="Match your own meter"
        message={`Set your sound level meter to dB(A) and Slow, and hold it beside the phone’s microphone. Both listen for ${CALIBRATION_DURATION_SEC} seconds to a steady sound, such as white noise or a fan.`}
      />
      <CalibrationDrawing />
      <CalibrationStatus />
      <Notice
        icon={Scale}
        title="No meter? You can skip this"
        message="Scores, comparisons and before-and-after checks use differences, so they work without calibrating."
      />
    </>
  );
}

export function RunningStep({ calibration: { capture } }) {
  return (
    <>
      <PageHeading title="Watch your meter" message="Keep still, and note the level it shows." />
      <View style={styles.ring}>
        <CaptureRing liveStore={capture.liveStore} size={220} />
      </View>
    </>
  );
}

export function EntryStep({ calibration: { form, rawLevelDb } }) {
  useAnnouncement('Measured. Enter the reading from your meter.');

  function changeText(text) {
    form.setFieldValue('referenceDb', text);
    form.setErrors({});
  }

  return (
    <>
      <PageHeading title="What did it show?" />
      <TextField
        label="Your meter’s reading in dB(A)"
        inputMode="decimal"
        returnKeyType="done"
        autoCorrect={false}
        value={form.values.referenceDb}
        errorMessage={form.errors.referenceDb}
        onChangeText={changeText}
        onSubmitEditing={() => form.submitForm()}
      />
      <ListCard>
        <ListRow
          title="This phone heard"
          message="Without any offset"
          valueText={formatDb(rawLevelDb, 1)}
        />
      </ListCard>
    </>
  );
}

export function SavedStep() {
  const { calibrationOffsetDb } = useSelector(selectSettings);
  const title = `Calibrated: the offset is ${formatSignedDb(calibrationOffsetDb)}`;
  useAnnouncement(title);
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={title}
      message="It is added to every new level. Saved measurements keep the offset they were taken with."
    />
  );
}

const styles = StyleSheet.create({
  ring: { flexGrow: 1, justifyContent: 'center' },
});
