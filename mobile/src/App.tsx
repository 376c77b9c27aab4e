import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from './components/primitives/ConfirmDialog';
import { ToastHost } from './components/primitives/ToastHost';
import { FirstLaunch } from './navigation/FirstLaunch';
import { RootStack } from './navigation/RootStack';
import { queryClient } from './services/cache/queryClient';
import { startUp } from './startup';
import { useSiteStore } from './store/site';
import { SchemeContext } from './theme/theme';

const started = startUp();

export function App() {
  const [ready, setReady] = useState(false);
  useEffect(() => void started.then(() => setReady(true)), []);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const hasSite = useSiteStore((state) => state.site !== null);
  if (!ready) return null;
  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          {/* A link opened on first launch is followed as soon as a site is chosen. */}
          {hasSite ? <RootStack /> : <FirstLaunch />}
          <ToastHost />
          <ConfirmDialog />
        </QueryClientProvider>
      </SafeAreaProvider>
    </SchemeContext>
  );
}
