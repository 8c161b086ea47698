import {useEffect, useState} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './components/overlays/ToastHost';
import {useClockUpdates} from './hooks/useClock';
import {useConnectionMonitor} from './hooks/useConnectionMonitor';
import {useSessionSync} from './hooks/useSessionLifecycle';
import {i18n} from './i18n/i18n';
import {RootNavigator} from './navigation/RootNavigator';
import {DependenciesContext, useDependencies, type Dependencies} from './platform/dependencies';
import {CrashScreen} from './screens/app/CrashScreen';
import {loadStorage} from './services/storage';
import {restoreSession} from './store/sessionStore';
import {useSettingsStore} from './store/settingsStore';
import {ThemeProvider} from './theme/ThemeProvider';

type Props = {dependencies: Dependencies};

export function App({dependencies}: Props) {
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <Startup />
              <ToastHost />
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}

async function restoreState(): Promise<void> {
  await loadStorage();
  useSettingsStore.persist.rehydrate();
  restoreSession();
}

/** Holds the splash for local storage only; start-up waits for no network call. */
function Startup() {
  const {hideSplash} = useDependencies();
  const {showBoundary} = useErrorBoundary();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreState()
      .then(() => setIsRestored(true), showBoundary)
      .then(hideSplash);
  }, [showBoundary, hideSplash]);

  return isRestored && <AppContent />;
}

function AppContent() {
  useSessionSync();
  useConnectionMonitor();
  useClockUpdates();
  return <RootNavigator />;
}
