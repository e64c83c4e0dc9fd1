import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CaptureControllerContext } from '../hooks/useCapture';
import { useExportCleanup } from '../hooks/useExportCleanup';
import { ServicesContext } from '../hooks/useServices';
import { ThemeContext, THEMES } from '../hooks/useTheme';
import { createCaptureController } from '../utils/capture/captureController';
import { AppRouter } from './shell/AppRouter';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { LoadGate } from './shell/LoadGate';
import { ToastProvider } from './shell/ToastProvider';

/** The whole app. `services` are its device dependencies; `store` is createStore(services). */
export function App({ services, store }) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const captureController = useMemo(
    () => createCaptureController({ services, dispatch: store.dispatch }),
    [services, store],
  );
  useExportCleanup(services);
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <CaptureControllerContext value={captureController}>
          <ThemeContext value={theme}>
            <GestureHandlerRootView
              style={[styles.root, { backgroundColor: theme.colors.background }]}
            >
              <SafeAreaProvider>
                <StatusBar style="auto" />
                <ErrorBoundary>
                  <LoadGate>
                    <ToastProvider>
                      <AppRouter />
                    </ToastProvider>
                  </LoadGate>
                </ErrorBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </CaptureControllerContext>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
