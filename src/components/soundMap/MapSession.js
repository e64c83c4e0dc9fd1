import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useCameraViewport } from '../../hooks/useCameraViewport';
import { useMapDraft } from '../../hooks/useMapDraft';
import { useNavigation } from '../../hooks/useNavigation';
import { useServices } from '../../hooks/useServices';
import { useSurfaceTracking } from '../../hooks/useSurfaceTracking';
import { useTheme } from '../../hooks/useTheme';
import { discardMap, undoMapChange } from '../../utils/store/mapDraftSlice';
import { SIZES } from '../../utils/theme';
import { formatMapSummary } from '../../utils/wording/soundMap';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Row } from '../common/Row';
import { SURFACE_ICONS } from '../common/surfaceIcons';
import { MapPrompt, MapSheet } from './MapSheet';
import { MapStage, PlanPanel } from './MapStage';
import { MarkStep } from './MarkStep';
import { ReviewStep } from './ReviewStep';
import { SpotStep } from './SpotStep';
import { SweepStep } from './SweepStep';

const STEP_COMPONENTS = {
  sweep: SweepStep,
  mark: MarkStep,
  measure: SpotStep,
  confirm: SpotStep,
  compare: SpotStep,
  review: ReviewStep,
};

function CameraErrorStep({ map, controls, onRetry, onContinue }) {
  return (
    <>
      <MapStage>
        <PlanPanel map={map} />
      </MapStage>
      <MapSheet controls={controls} actions={<Button label="Try again" onPress={onRetry} />}>
        <MapPrompt
          icon={CameraOff}
          tone="warning"
          title="The camera stopped"
          detail="Close any other app that is using it. Your spots are kept."
        />
        {onContinue && (
          <Button label="Carry on without it" variant="secondary" isCompact onPress={onContinue} />
        )}
      </MapSheet>
    </>
  );
}

/** The camera view and the current step of a map `draft`. Unmounting releases camera and sensors. */
export function MapSession({ draft, capability }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { Preview } = useServices().cameraSource;
  const { goBack } = useNavigation();
  const { top } = useSafeAreaInsets();
  const viewport = useCameraViewport();
  const { step, map } = useMapDraft(draft);
  const tracking = useSurfaceTracking(draft.mode === 'tap' ? 'none' : capability);
  // "on", "failed" or "off"
  const [cameraStatus, setCameraStatus] = useState('on');
  const [pendingDiscard, setPendingDiscard] = useState(null);

  function confirmDiscard(title, discard) {
    if (map.spots.length > 0) setPendingDiscard({ title, discard });
    else discard();
  }

  const closeMap = () => confirmDiscard('Close without saving?', goBack);
  useBackHandler(closeMap);
  const controls = {
    canUndo: draft.history.length > 0,
    onUndo: () => dispatch(undoMapChange()),
    onRestart: () => confirmDiscard('Start again?', () => dispatch(discardMap())),
  };
  const isAiming = step.name === 'mark' && draft.mode === 'compass';
  const Step = STEP_COMPONENTS[step.name];

  return (
    <View
      style={[styles.screen, { backgroundColor: colors.surface }]}
      onAccessibilityEscape={closeMap}
    >
      <StatusBar style="light" />
      {cameraStatus === 'on' && (
        <Preview style={viewport} onError={() => setCameraStatus('failed')} />
      )}
      <Row style={[styles.topBar, { marginTop: top + SIZES.gap }]}>
        <Button label="Close" icon={X} variant="secondary" isCompact onPress={closeMap} />
        <Badge
          label={formatMapSummary(map)}
          icon={SURFACE_ICONS[map.surface]}
          style={styles.summary}
        />
      </Row>
      {cameraStatus === 'failed' ? (
        <CameraErrorStep
          map={map}
          controls={controls}
          onRetry={() => setCameraStatus('on')}
          onContinue={isAiming ? null : () => setCameraStatus('off')}
        />
      ) : (
        // A new key stops the capture of a spot that Undo or Skip has left.
        <Step
          key={step.spotIndex === undefined ? step.name : draft.history.length}
          draft={draft}
          step={step}
          map={map}
          tracking={tracking}
          hasCamera={cameraStatus === 'on'}
          isDialogOpen={pendingDiscard !== null}
          controls={controls}
        />
      )}
      {pendingDiscard && (
        <ConfirmDialog
          title={pendingDiscard.title}
          message="The spots of this map will be lost."
          confirmLabel="Discard map"
          cancelLabel="Keep mapping"
          onConfirm={pendingDiscard.discard}
          onCancel={() => setPendingDiscard(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  topBar: { zIndex: 1, justifyContent: 'space-between', paddingHorizontal: SIZES.gap },
  summary: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 16,
    borderRadius: SIZES.touchTarget / 2,
  },
});
