import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useNavigation } from '../../hooks/useNavigation';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectSettings } from '../../utils/store/selectors';
import { deleteAllData } from '../../utils/store/settingsActions';
import { formatHour } from '../../utils/wording/format';
import { formatCalibration } from '../../utils/wording/settings';
import { DeleteDialog } from '../common/ConfirmDialog';
import { SectionHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';
import { TabScreen } from '../common/TabScreen';
import { DataSection } from '../export/DataSection';
import { PeriodHoursDialog } from './PeriodHoursDialog';

function DeleteAllDialog({ onClose }) {
  const { fileSystem } = useServices();
  const showToast = useToast();
  return (
    <DeleteDialog
      title="Delete all data?"
      message="Every property and measurement is deleted, and the calibration and hours are reset. This cannot be undone, so make a backup first if you may want them again."
      confirmLabel="Delete everything"
      deleteAction={deleteAllData(fileSystem)}
      onDeleted={() => showToast('All data deleted')}
      onClose={onClose}
    />
  );
}

export function SettingsScreen() {
  const settings = useSelector(selectSettings);
  const { pushRoute } = useNavigation();
  const [openDialogName, setOpenDialogName] = useState(null);
  const closeDialog = () => setOpenDialogName(null);
  return (
    <TabScreen title="Settings">
      <ListCard>
        <ListRow
          icon={SunMoon}
          title="Day and night"
          message={`Day from ${formatHour(settings.dayStartHour)}, night from ${formatHour(settings.nightStartHour)}`}
          onPress={() => setOpenDialogName('periodHours')}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="Calibration"
          message={formatCalibration(settings)}
          onPress={() => pushRoute('/settings/calibration')}
        />
        <ListRow
          icon={Volume2}
          title="Play test sound"
          message="For a wall test on another phone"
          onPress={() => pushRoute('/test-sound')}
        />
        <ListRow
          icon={Info}
          title="About"
          message="Privacy and how results work"
          onPress={() => pushRoute('/settings/about')}
        />
      </ListCard>
      <SectionHeading title="Your data" />
      <DataSection />
      <ListCard>
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete all data"
          onPress={() => setOpenDialogName('deleteAll')}
        />
      </ListCard>
      {openDialogName === 'periodHours' && <PeriodHoursDialog onClose={closeDialog} />}
      {openDialogName === 'deleteAll' && <DeleteAllDialog onClose={closeDialog} />}
    </TabScreen>
  );
}
