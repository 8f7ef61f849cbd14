import './global.css';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './src/components/DialogHost';
import { ToastHost } from './src/components/ToastHost';
import { palette } from './src/core/tokens';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useLaunch } from './src/shared/useLaunch';

export function App(): ReactNode {
  const ready = useLaunch();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.night }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {ready && <RootNavigator />}
        <ToastHost />
        <DialogHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
