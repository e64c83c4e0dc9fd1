import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Move from 'lucide-react-native/icons/move';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useDispatch } from 'react-redux';

import { useLiveState } from '../../hooks/useCapture';
import { useIsPulledBack } from '../../hooks/useIsPulledBack';
import { useSweep } from '../../hooks/useSweep';
import { MIN_SPOT_COUNT } from '../../utils/acoustics/hotspots';
import { canCloseLoop } from '../../utils/soundMap/mapDraft';
import { closeLoop, finishSpots } from '../../utils/store/mapDraftSlice';
import { getSweepPrompt, getSweepStartPrompt } from '../../utils/wording/soundMapSteps';
import { Button, ButtonRow } from '../common/Button';
import { PermissionNotice } from '../common/PermissionNotice';
import { MapLegend } from './MapFinding';
import { HoldRing, MapPrompt, MapSheet } from './MapSheet';
import { CameraOverlay, MapStage, PlanPanel } from './MapStage';

// The statuses without a hold, and so without a level to show.
const STATUS_ICONS = { moving: Move, measured: Check, notUpright: Smartphone, pulledBack: Move };

function RunningPrompt({ map, liveStore, isLoopOffered }) {
  const status = useLiveState(liveStore, (liveState) =>
    liveState?.isExtended ? 'extended' : liveState?.status,
  );
  const prompt = getSweepPrompt(status, map, isLoopOffered) ?? getSweepPrompt('settling', map);
  if (status in STATUS_ICONS) return <MapPrompt icon={STATUS_ICONS[status]} {...prompt} />;
  const ring = <HoldRing liveStore={liveStore} calibrationOffsetDb={map.calibrationOffsetDb} />;
  return <MapPrompt leading={ring} {...prompt} />;
}

/** The tracked sweep: its start, the moves and holds, and the way back after it has stopped. */
export function SweepStep({ map, tracking, hasCamera, isDialogOpen, controls }) {
  const dispatch = useDispatch();
  const { capture, isLost, startSweep } = useSweep(tracking.tracker, isDialogOpen);
  const isPulledBack = useIsPulledBack(tracking.poseStore, map);
  const { spots } = map;
  const isRunning = capture.status === 'running';
  const canFinish = spots.length >= MIN_SPOT_COUNT;
  const isNearStart = useLiveState(tracking.poseStore, ({ microphonePosition }) =>
    canCloseLoop(spots, microphonePosition),
  );
  const isLoopOffered = isRunning && isNearStart && !isPulledBack;
  const isCameraShown = hasCamera && (isRunning ? isPulledBack : spots.length === 0);
  const interruptionReason = capture.status === 'interrupted' ? capture.interruptionReason : null;
  const finishSweep = () => dispatch(finishSpots());

  function renderActions() {
    if (isLoopOffered) {
      const finishAtStart = () => dispatch(closeLoop(tracking.tracker.getState().position));
      return (
        <ButtonRow>
          <Button label="Finish here" variant="secondary" onPress={finishSweep} />
          <Button label="At the start" spokenLabel="Finish at the start" onPress={finishAtStart} />
        </ButtonRow>
      );
    }
    if (isRunning) return <Button label="Finish" isDisabled={!canFinish} onPress={finishSweep} />;
    if (spots.length === 0) return <Button label="Start here" onPress={startSweep} />;
    return <Button label="I’m back at the start" onPress={() => startSweep(spots[0].position)} />;
  }

  return (
    <>
      {isCameraShown && <CameraOverlay map={map} poseStore={tracking.poseStore} />}
      <MapStage>
        {!isCameraShown && (
          <PlanPanel
            map={map}
            poseStore={isRunning ? tracking.poseStore : null}
            targetIndex={isRunning && !isLoopOffered ? null : 0}
          />
        )}
      </MapStage>
      <MapSheet controls={controls} actions={renderActions()}>
        {capture.status === 'denied' && <PermissionNotice permission="microphone" />}
        {isRunning ? (
          <RunningPrompt map={map} liveStore={capture.liveStore} isLoopOffered={isLoopOffered} />
        ) : (
          <MapPrompt
            icon={isLost || interruptionReason ? MapPinOff : Smartphone}
            tone={isLost || interruptionReason ? 'warning' : 'accent'}
            {...getSweepStartPrompt(map, { isLost, interruptionReason })}
          />
        )}
        {isRunning && spots.length > 0 && <MapLegend map={map} />}
        {!isRunning && spots.length > 1 && (
          <ButtonRow>
            <Button
              label="At the last spot"
              variant="secondary"
              isCompact
              onPress={() => startSweep(spots.at(-1).position)}
            />
            {canFinish && (
              <Button label="Finish" variant="secondary" isCompact onPress={finishSweep} />
            )}
          </ButtonRow>
        )}
      </MapSheet>
    </>
  );
}
