import './i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { colors } from '@tiltwatch/design-tokens';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './components/CrashScreen';
import { MessageHost } from './components/ui';
import { SessionRouter } from './navigation/SessionRouter';
import { startAccountLifecycle } from './services/accountLifecycle';
import { logError } from './services/appLog';
import { retryImageCacheClear } from './services/imageCache';
import { queryClient } from './services/queryCache';

export function App() {
  useEffect(startAccountLifecycle, []);
  useEffect(retryImageCacheClear, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => logError('Rendering', error)}
          >
            <SessionRouter />
          </ErrorBoundary>
        </QueryClientProvider>
        <MessageHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
