import { INTERRUPTION_MESSAGES } from '../../utils/wording/capture';
import { FaultNotice } from './FaultNotice';
import { PermissionNotice } from './PermissionNotice';

/** Explains a denied or interrupted `capture` from useCapture, and is empty otherwise. */
export function CaptureNotice({ capture }) {
  if (capture.status === 'denied') return <PermissionNotice permission="microphone" />;
  if (capture.status !== 'interrupted') return null;
  return (
    <FaultNotice
      title="Measurement interrupted"
      message={INTERRUPTION_MESSAGES[capture.interruptionReason]}
    />
  );
}
