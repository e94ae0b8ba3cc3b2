import connectBackend from '@adapter/backend';
import mediaStore from '@adapter/media';
import pushService from '@adapter/push';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, CrashedApp } from './components/CrashBoundary';
import { DialogHost } from './components/DialogHost';
import { TapShieldProvider } from './components/TapShield';
import { AdaptersProvider } from './contexts/AdaptersContext';
import { ConnectionProvider } from './contexts/ConnectionContext';
import { DialogProvider } from './contexts/DialogContext';
import { SessionProvider } from './contexts/SessionContext';
import { ToastProvider } from './contexts/ToastContext';
import { KulisNavigation } from './navigation/KulisNavigation';
import { startFirebase } from './src/firebase/client';
import { loadLanguage } from './src/storage/language';

loadLanguage();
startFirebase(connectBackend);

const adapters = { mediaStore, pushService };

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <CrashBoundary Fallback={CrashedApp}>
        <AdaptersProvider value={adapters}>
          <ToastProvider>
            <SessionProvider>
              <ConnectionProvider>
                <DialogProvider>
                  <TapShieldProvider>
                    <KulisNavigation />
                    <DialogHost />
                  </TapShieldProvider>
                </DialogProvider>
              </ConnectionProvider>
            </SessionProvider>
          </ToastProvider>
        </AdaptersProvider>
      </CrashBoundary>
    </SafeAreaProvider>
  );
}
