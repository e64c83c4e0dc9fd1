import AirVent from 'lucide-react-native/icons/air-vent';
import AppWindow from 'lucide-react-native/icons/app-window';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';

import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useNavigation } from '../../hooks/useNavigation';
import { Button } from '../common/Button';
import { PageHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';
import { RoomDrawing } from '../common/RoomDrawing';
import { Screen } from '../common/Screen';
import { CancelDiagnosisDialog } from './CancelDiagnosisDialog';

export function PrepareScreen() {
  const diagnosis = useDiagnosis();
  const { replaceRoute } = useNavigation();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  return (
    <Screen
      title={diagnosis.property.name}
      closeLabel="Cancel diagnosis"
      onBack={() => setIsConfirmingCancel(true)}
      footer={
        <Button
          label="I’m ready"
          onPress={() => replaceRoute(`/diagnoses/${diagnosis.id}/steps/centre`)}
        />
      }
    >
      <PageHeading title="Before you start" message="Five short steps take about three minutes." />
      <ListCard>
        <ListRow
          icon={AppWindow}
          title="Windows and doors shut"
          message="As you would have them at night."
        />
        <ListRow icon={AirVent} title="Air conditioner off" message="Fans and extractors too." />
        <ListRow
          icon={VolumeX}
          title="A moment of quiet"
          message="Ask the agent not to talk while the phone listens."
        />
      </ListCard>
      <RoomDrawing />
      {isConfirmingCancel && <CancelDiagnosisDialog onClose={() => setIsConfirmingCancel(false)} />}
    </Screen>
  );
}
