import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { loadRecords } from '../../utils/store/persistence';
import { selectLoadErrorCode, selectLoadStatus } from '../../utils/store/selectors';
import { LOAD_ERROR_MESSAGES } from '../../utils/wording/storage';
import { BusyIndicator } from '../common/BusyIndicator';
import { FailureScreen } from './FailureScreen';

const FONT_ASSETS = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

/** Renders its children once the fonts and the stored records have loaded. */
export function LoadGate({ children }) {
  const dispatch = useDispatch();
  const loadStatus = useSelector(selectLoadStatus);
  const loadErrorCode = useSelector(selectLoadErrorCode);
  // After a font error the app continues in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  if (loadStatus === 'loading' || !(areFontsLoaded || fontError)) {
    return <BusyIndicator label="Loading" size="large" style={styles.spinner} />;
  }
  if (loadStatus === 'failed') {
    return (
      <FailureScreen
        title="Could not open your data"
        message={LOAD_ERROR_MESSAGES[loadErrorCode]}
        onRetry={() => dispatch(loadRecords())}
      />
    );
  }
  return children;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
