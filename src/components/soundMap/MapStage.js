import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useCameraViewport } from '../../hooks/useCameraViewport';
import { useLiveState } from '../../hooks/useCapture';
import { useTheme } from '../../hooks/useTheme';
import { projectPoints } from '../../utils/geometry/projection';
import { getPlanLayout, getPlanSize } from '../../utils/geometry/surfacePlan';
import { SIZES } from '../../utils/theme';
import { Row } from '../common/Row';
import { AnchoredView, getMarkers, MarkerLayer } from './SpotMarker';
import { SurfacePlan } from './SurfacePlan';

const CAMERA_MARKER_SIZE = 26;
const UNKNOWN_STAGE_SIZE = { width: 0, height: 0 };

/** The markers of `map`, anchored in the camera view, and optionally a reticle at its centre. */
export function CameraOverlay({ map, poseStore, targetIndex, hasReticle = false }) {
  const viewport = useCameraViewport();
  const { cameraPose } = useLiveState(poseStore);
  const markers = useMemo(
    () => getMarkers(map, { size: CAMERA_MARKER_SIZE, targetIndex }),
    [map, targetIndex],
  );
  const positions = markers.map(({ position }) => position);
  return (
    <View testID="camera-overlay" style={[viewport, styles.overlay]}>
      {cameraPose && (
        <MarkerLayer markers={markers} points={projectPoints(positions, cameraPose, viewport)} />
      )}
      {hasReticle && (
        <AnchoredView point={{ x: viewport.width / 2, y: viewport.height / 2 }}>
          <View style={styles.reticle}>
            <View style={styles.reticleDot} />
          </View>
        </AnchoredView>
      )}
    </View>
  );
}

function LivePlan({ poseStore, ...planProps }) {
  const { microphonePosition } = useLiveState(poseStore);
  return <SurfacePlan {...planProps} phonePosition={microphonePosition} />;
}

/**
 * The plan of `map` on a translucent panel over the camera view. With `poseStore` it shows the
 * phone, and with `onPressPosition` a tap reports the surface position under the finger.
 */
export function PlanPanel({ map, targetIndex, poseStore, onPressPosition }) {
  const { colors } = useTheme();
  const [stageSize, setStageSize] = useState(UNKNOWN_STAGE_SIZE);
  const size = getPlanSize(map, stageSize);
  const planProps = { map, targetIndex, ...size, isOverCamera: true };

  function reportPosition({ nativeEvent }) {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    onPressPosition(getPlanLayout(map, size).getPosition(point));
  }

  return (
    <View
      testID="plan-panel"
      style={styles.panelArea}
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      <View style={[styles.panel, size]}>
        <View
          style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.background }]}
        />
        {poseStore ? (
          <LivePlan {...planProps} poseStore={poseStore} />
        ) : (
          <SurfacePlan {...planProps} />
        )}
        {/* A screen reader cannot pick a point, so the sheet offers a grid of spots instead. */}
        {onPressPosition && (
          <Pressable
            testID="plan-touch-area"
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPressIn={reportPosition}
          />
        )}
      </View>
    </View>
  );
}

/** The space between the top bar and the sheet, with floating `buttons` at its foot. */
export function MapStage({ buttons, children }) {
  return (
    <View style={styles.stage}>
      {children}
      {buttons && (
        <Row gap={8} isWrapping style={styles.buttons}>
          {buttons}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  stage: { flex: 1, justifyContent: 'flex-end', gap: 8, padding: SIZES.gap },
  buttons: { justifyContent: 'center' },
  panelArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that its size cannot feed back into that of the area.
  panel: { position: 'absolute' },
  scrim: { borderRadius: SIZES.cardRadius, opacity: 0.62 },
  reticle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 26,
    borderWidth: 3,
    borderColor: 'white',
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
  },
  reticleDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: 'white' },
});
