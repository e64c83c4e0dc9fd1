import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useMapAccess } from '../../hooks/useMapAccess';
import { ThemeContext, THEMES } from '../../hooks/useTheme';
import { MODES_BY_CAPABILITY } from '../../utils/soundMap/mapDraft';
import { discardMap, selectMapDraft, startMap } from '../../utils/store/mapDraftSlice';
import { EmptyState } from '../common/EmptyState';
import { PermissionNotice } from '../common/PermissionNotice';
import { Screen } from '../common/Screen';
import { MapSession } from './MapSession';
import { MapSetup } from './MapSetup';

function AccessScreen({ deniedPermission }) {
  return (
    <Screen title="Sound map" closeLabel="Close">
      <EmptyState
        icon={Scan}
        title="See where noise gets in"
        message={
          deniedPermission
            ? `Allow the ${deniedPermission} in Settings, then come back to make a map.`
            : 'The map needs the camera and the microphone. Nothing is recorded or sent anywhere.'
        }
      >
        {deniedPermission && <PermissionNotice permission={deniedPermission} />}
      </EmptyState>
    </Screen>
  );
}

export function SoundMapScreen() {
  const dispatch = useDispatch();
  const draft = useSelector(selectMapDraft);
  const { capability, deniedPermission, isReady } = useMapAccess();
  const [choices, setChoices] = useState({});

  useEffect(() => {
    return () => {
      dispatch(discardMap());
    };
  }, [dispatch]);

  if (!isReady) return <AccessScreen deniedPermission={deniedPermission} />;
  if (draft) {
    // Controls over a camera view are dark in both themes.
    return (
      <ThemeContext value={THEMES.dark}>
        <MapSession draft={draft} capability={capability} />
      </ThemeContext>
    );
  }

  const options = { surface: 'window', mode: MODES_BY_CAPABILITY[capability][0], ...choices };
  return (
    <MapSetup
      options={options}
      capability={capability}
      onChange={(change) => setChoices({ ...choices, ...change })}
      onStart={() => dispatch(startMap(options))}
    />
  );
}
