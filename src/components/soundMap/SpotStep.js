import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useDispatch } from 'react-redux';

import { useLiveState } from '../../hooks/useCapture';
import { useIsPulledBack } from '../../hooks/useIsPulledBack';
import { useMapCapture } from '../../hooks/useMapCapture';
import { getSurfaceOutline, getZone } from '../../utils/geometry/surfaceZones';
import { createSpotAnalyzer } from '../../utils/soundMap/spotAnalyzer';
import { recordHold, skipCandidate } from '../../utils/store/mapDraftSlice';
import { getSpotPrompt, HOLD_PROMPTS } from '../../utils/wording/soundMapSteps';
import { Button, ButtonRow } from '../common/Button';
import { CaptureNotice } from '../common/CaptureNotice';
import { HoldRing, MapPrompt, MapSheet } from './MapSheet';
import { CameraOverlay, MapStage, PlanPanel } from './MapStage';

/** One hold at the spot that `step` names: a marked spot, a candidate or the comparison. */
export function SpotStep({ draft, step, map, tracking, hasCamera, isDialogOpen, controls }) {
  const dispatch = useDispatch();
  const capture = useMapCapture('spot', isDialogOpen);
  const isExtended = useLiveState(capture.liveStore, (liveState) => liveState?.isExtended);
  const zone = getZone(map.spots[step.spotIndex].position, getSurfaceOutline(map));
  const prompt = getSpotPrompt(step, map, zone);
  const isRunning = capture.status === 'running';
  const isCameraShown = useIsPulledBack(tracking.poseStore, map) && hasCamera && !isRunning;

  function measureSpot() {
    capture.startCapture({
      createAnalyzer: (format) => createSpotAnalyzer({ ...format, spots: draft.spots, step }),
      onComplete: ({ bands }) => dispatch(recordHold(bands)),
    });
  }

  const actions = isRunning ? (
    <Button label="Stop" variant="secondary" onPress={capture.stopCapture} />
  ) : (
    <ButtonRow>
      {step.name === 'confirm' && (
        <Button
          label="Skip"
          spokenLabel="Skip this spot"
          variant="secondary"
          onPress={() => dispatch(skipCandidate())}
        />
      )}
      <Button
        label={capture.status === 'interrupted' ? 'Retry' : 'Measure'}
        icon={Mic}
        onPress={measureSpot}
      />
    </ButtonRow>
  );
  return (
    <>
      {isCameraShown && (
        <CameraOverlay map={map} poseStore={tracking.poseStore} targetIndex={step.spotIndex} />
      )}
      <MapStage>{!isCameraShown && <PlanPanel map={map} targetIndex={step.spotIndex} />}</MapStage>
      <MapSheet controls={controls} actions={actions}>
        <CaptureNotice capture={capture} />
        {isRunning ? (
          <MapPrompt
            leading={
              <HoldRing
                liveStore={capture.liveStore}
                calibrationOffsetDb={map.calibrationOffsetDb}
              />
            }
            {...HOLD_PROMPTS[isExtended ? 'extended' : 'holding']}
          />
        ) : (
          <MapPrompt icon={Smartphone} {...prompt} />
        )}
      </MapSheet>
    </>
  );
}
