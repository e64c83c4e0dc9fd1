import Crosshair from 'lucide-react-native/icons/crosshair';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pointer from 'lucide-react-native/icons/pointer';
import { useDispatch } from 'react-redux';

import { useLiveState } from '../../hooks/useCapture';
import { MIN_SPOT_COUNT } from '../../utils/acoustics/hotspots';
import { getAimedPoint, STANDING_DISTANCE_M } from '../../utils/geometry/projection';
import {
  clampToOutline,
  getGridPositions,
  getSurfaceOutline,
} from '../../utils/geometry/surfaceZones';
import { ZERO_VECTOR } from '../../utils/geometry/vectors';
import { isNewPosition } from '../../utils/soundMap/mapDraft';
import { addSpot, finishSpots } from '../../utils/store/mapDraftSlice';
import { getMarkPrompt } from '../../utils/wording/soundMapSteps';
import { Button, ButtonRow } from '../common/Button';
import { MapPrompt, MapSheet } from './MapSheet';
import { CameraOverlay, MapStage, PlanPanel } from './MapStage';

function NextButton({ map, variant }) {
  const dispatch = useDispatch();
  return (
    <Button
      label="Next"
      variant={variant}
      isDisabled={map.spots.length < MIN_SPOT_COUNT}
      onPress={() => dispatch(finishSpots())}
    />
  );
}

function CompassMarking({ map, tracking: { tracker, poseStore }, controls }) {
  const dispatch = useDispatch();
  const isCentred = useLiveState(poseStore, ({ cameraPose }) => cameraPose !== null);
  const canMark = useLiveState(poseStore, ({ cameraPose }) => {
    const position = cameraPose && getAimedPoint(cameraPose);
    return Boolean(position) && isNewPosition(map.spots, position);
  });
  const recentreCamera = () => tracker.recentreCamera(ZERO_VECTOR, STANDING_DISTANCE_M);

  function markSpot() {
    const position = getAimedPoint(tracker.getCameraPose());
    if (position) dispatch(addSpot({ position }));
  }

  const actions = isCentred ? (
    <ButtonRow>
      <NextButton map={map} variant="secondary" />
      <Button label="Mark spot" isDisabled={!canMark} onPress={markSpot} />
    </ButtonRow>
  ) : (
    <Button label="This is the middle" onPress={recentreCamera} />
  );
  return (
    <>
      <CameraOverlay map={map} poseStore={poseStore} hasReticle />
      <MapStage
        buttons={
          isCentred && (
            <Button
              label="Re-centre"
              spokenLabel="Re-centre on the middle"
              icon={LocateFixed}
              variant="secondary"
              isCompact
              onPress={recentreCamera}
            />
          )
        }
      />
      <MapSheet controls={controls} actions={actions}>
        <MapPrompt icon={Crosshair} {...getMarkPrompt(map, isCentred)} />
      </MapSheet>
    </>
  );
}

function TapMarking({ map, controls }) {
  const dispatch = useDispatch();
  const outline = getSurfaceOutline(map);
  const markSpot = (position) => dispatch(addSpot({ position: clampToOutline(position, outline) }));
  const markGrid = () => getGridPositions(outline).forEach(markSpot);
  return (
    <>
      <MapStage
        buttons={
          <Button
            label="Mark a grid of 9"
            icon={Grid3x3}
            variant="secondary"
            isCompact
            onPress={markGrid}
          />
        }
      >
        <PlanPanel map={map} onPressPosition={markSpot} />
      </MapStage>
      <MapSheet controls={controls} actions={<NextButton map={map} />}>
        <MapPrompt icon={Pointer} {...getMarkPrompt(map)} />
      </MapSheet>
    </>
  );
}

/** Marks the spots to measure, in the modes that do not follow the phone. */
export function MarkStep(props) {
  return props.map.mode === 'compass' ? <CompassMarking {...props} /> : <TapMarking {...props} />;
}
