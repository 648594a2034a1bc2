import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { configureHttpClient } from './api/httpClient';
import { DialogHost } from './components/common/DialogHost';
import { LaunchView } from './components/common/LaunchView';
import { WorkspaceProvider } from './components/workspace/WorkspaceProvider';
import { AdaptersContext } from './contexts/AdaptersContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { useConnectionMonitor } from './hooks/useConnectionMonitor';
import { useSessionLinkListener } from './hooks/useSessionLinks';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { createQueryClient } from './stores/createWorkspace';
import { handleTokenRejected, loadCredentials, useCredentialsStore } from './stores/credentialsStore';

function AppContent() {
  const { isLoaded, token, user } = useCredentialsStore();
  const [signedOutQueryClient] = useState(createQueryClient);

  if (!isLoaded) return <LaunchView />;
  if (!token) {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <SignedOutNavigator />
      </QueryClientProvider>
    );
  }
  return (
    <WorkspaceProvider key={token} userId={user.id} token={token}>
      <SignedInNavigator />
    </WorkspaceProvider>
  );
}

/** `adapters` holds every dependency on the device and the network; see `createNativeAdapters`. */
export function App({ adapters }) {
  useEffect(() => {
    configureHttpClient(adapters.transport, {
      getToken: () => useCredentialsStore.getState().token,
      onTokenRejected: handleTokenRejected,
    });
    loadCredentials(adapters.tokenStorage);
  }, [adapters]);
  useConnectionMonitor(adapters.connectivity);
  useSessionLinkListener(adapters);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ThemeProvider>
              <DialogHost>
                <AppContent />
              </DialogHost>
            </ThemeProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
