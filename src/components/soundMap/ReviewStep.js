import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCameraViewport } from '../../hooks/useCameraViewport';
import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useIsPulledBack } from '../../hooks/useIsPulledBack';
import { useNavigation } from '../../hooks/useNavigation';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { getDefaultView } from '../../utils/geometry/projection';
import { saveSurfaceMap } from '../../utils/store/soundMapActions';
import { SURFACE_NOUNS } from '../../utils/wording/locations';
import { describeFinding } from '../../utils/wording/soundMap';
import { describeRecentring } from '../../utils/wording/soundMapSteps';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorNotice } from '../common/ErrorNotice';
import { IconButton } from '../common/IconButton';
import { MapFinding, MapLegend } from './MapFinding';
import { MapSheet } from './MapSheet';
import { CameraOverlay, MapStage, PlanPanel } from './MapStage';

const ZOOM_STEP_RATIO = 1.12;

/** The plan, or the markers in the camera view: tracked if the phone still is, else re-centred. */
function ReviewStage({
  map,
  tracking: { tracker, poseStore },
  hasCamera,
  distanceM,
  onChangeDistance,
}) {
  const defaultView = getDefaultView(map, useCameraViewport());
  const isPulledBack = useIsPulledBack(poseStore, map);

  function recentreCamera(nextDistanceM = distanceM ?? defaultView.distanceM) {
    tracker.recentreCamera(defaultView.target, nextDistanceM);
    onChangeDistance(nextDistanceM);
  }

  if (!hasCamera || (distanceM === null && !isPulledBack)) {
    return (
      <MapStage
        buttons={
          hasCamera &&
          map.mode !== 'tap' && (
            <Button
              label="Camera view"
              icon={Scan}
              variant="tonal"
              isCompact
              onPress={recentreCamera}
            />
          )
        }
      >
        <PlanPanel map={map} />
      </MapStage>
    );
  }

  const buttons = (
    <>
      <Button
        label="Re-centre"
        spokenLabel={`Re-centre on the middle of the ${SURFACE_NOUNS[map.surface]}`}
        icon={LocateFixed}
        variant="secondary"
        isCompact
        onPress={recentreCamera}
      />
      {distanceM !== null && (
        <>
          <Card color="surfaceMuted" style={styles.zoom}>
            <IconButton
              label="Make the map smaller"
              icon={ZoomOut}
              onPress={() => recentreCamera(distanceM * ZOOM_STEP_RATIO)}
            />
            <IconButton
              label="Make the map larger"
              icon={ZoomIn}
              onPress={() => recentreCamera(distanceM / ZOOM_STEP_RATIO)}
            />
          </Card>
          <Button
            label="Plan"
            variant="secondary"
            isCompact
            onPress={() => onChangeDistance(null)}
          />
        </>
      )}
    </>
  );
  return (
    <>
      <CameraOverlay map={map} poseStore={poseStore} hasReticle={distanceM !== null} />
      <MapStage buttons={buttons} />
    </>
  );
}

/** The finished map, what it found, and saving it to the diagnosis. */
export function ReviewStep({ map, tracking, hasCamera, controls }) {
  const diagnosis = useDiagnosis();
  const { goBack } = useNavigation();
  const showToast = useToast();
  const { runSave, isSaving, errorMessage } = useSave();
  // The assumed distance of the re-centred camera, or null before a re-centre.
  const [distanceM, setDistanceM] = useState(null);
  const { title } = describeFinding(map);
  useAnnouncement(title);

  async function saveMap() {
    const { isSaved } = diagnosis;
    if (!(await runSave(saveSurfaceMap(diagnosis, map)))) return;
    showToast(isSaved ? 'Map saved' : 'Map added. Save the diagnosis to keep it.');
    goBack();
  }

  const saveLabel = map.hotspots.length > 0 ? 'Save hotspots' : 'Save map';
  const isReplacing = diagnosis.soundMaps.some(({ surface }) => surface === map.surface);
  return (
    <>
      <ReviewStage
        map={map}
        tracking={tracking}
        hasCamera={hasCamera}
        distanceM={distanceM}
        onChangeDistance={setDistanceM}
      />
      <MapSheet
        controls={controls}
        isLow={distanceM !== null}
        actions={
          <>
            <ErrorNotice message={errorMessage} />
            <Button
              label={isReplacing ? 'Replace earlier map' : saveLabel}
              isBusy={isSaving}
              onPress={saveMap}
            />
          </>
        }
      >
        {distanceM !== null && (
          <AppText variant="caption" color="textMuted">
            {describeRecentring(map)}
          </AppText>
        )}
        {(distanceM === null || map.hotspots.length === 0) && (
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
        )}
        <MapFinding map={map} />
        <MapLegend map={map} />
      </MapSheet>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { flexDirection: 'row', gap: 0, padding: 0, borderRadius: 22 },
});
