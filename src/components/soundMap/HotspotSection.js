import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { useElementWidth } from '../../hooks/useElementWidth';
import { getSurfaceMaps } from '../../utils/soundMap/records';
import { deleteSurfaceMap } from '../../utils/store/soundMapActions';
import { SURFACE_NOUNS } from '../../utils/wording/locations';
import { describeFinding, formatMapSummary } from '../../utils/wording/soundMap';
import { Card } from '../common/Card';
import { DeleteDialog } from '../common/ConfirmDialog';
import { SectionHeading } from '../common/Headings';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { SURFACE_ICONS } from '../common/surfaceIcons';
import { TextPair } from '../common/TextPair';
import { MapFinding, MapLegend } from './MapFinding';
import { SurfacePlan } from './SurfacePlan';

const PLAN_HEIGHT = 230;

function MapCard({ map, onDelete }) {
  const { width, onLayout } = useElementWidth();
  return (
    <Card>
      <Row>
        <IconTile icon={SURFACE_ICONS[map.surface]} />
        <TextPair title={describeFinding(map).title} detail={formatMapSummary(map)} />
        <IconButton
          label={`Delete the ${SURFACE_NOUNS[map.surface]} map`}
          icon={Trash}
          color="textMuted"
          onPress={onDelete}
        />
      </Row>
      <View onLayout={onLayout}>
        <SurfacePlan map={map} width={width} height={PLAN_HEIGHT} />
      </View>
      <MapLegend map={map} />
      <MapFinding map={map} />
    </Card>
  );
}

/** The sound maps of a diagnosis, each as a drawn plan with its hotspots. Empty without any. */
export function HotspotSection({ diagnosis }) {
  const [surfaceToDelete, setSurfaceToDelete] = useState(null);
  const maps = getSurfaceMaps(diagnosis);
  return (
    <>
      {maps.length > 0 && <SectionHeading title="Where noise gets in" />}
      {maps.map((map) => (
        <MapCard key={map.surface} map={map} onDelete={() => setSurfaceToDelete(map.surface)} />
      ))}
      {surfaceToDelete && (
        <DeleteDialog
          title={`Delete the ${SURFACE_NOUNS[surfaceToDelete]} map?`}
          message="Its hotspots go too, and the simulator stops using them."
          deleteAction={deleteSurfaceMap(diagnosis, surfaceToDelete)}
          onClose={() => setSurfaceToDelete(null)}
        />
      )}
    </>
  );
}
