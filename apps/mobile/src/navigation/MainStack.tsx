import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { colors } from '@tiltwatch/design-tokens';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AddDeviceScreen } from '../screens/addDevice/AddDeviceScreen';
import { AlarmDetailScreen } from '../screens/alarms/AlarmDetailScreen';
import { DeviceSettingsScreen } from '../screens/deviceSettings/DeviceSettingsScreen';
import { LiveViewScreen } from '../screens/liveView/LiveViewScreen';
import { PhotoViewerScreen } from '../screens/media/PhotoViewerScreen';
import { RecordingPlayerScreen } from '../screens/media/RecordingPlayerScreen';
import { StatusOverviewScreen } from '../screens/statusOverview/StatusOverviewScreen';
import { MainTabs } from './MainTabs';
import type { StackParams } from './routes';

const Stack = createStackNavigator<StackParams>();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function MainStack() {
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {/* iOS's back swipe would take over a drag that starts at the pad's left edge. */}
        <Stack.Screen
          name="LiveView"
          component={LiveViewScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
        <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
        <Stack.Screen name="StatusOverview" component={StatusOverviewScreen} />
        <Stack.Screen name="AlarmDetail" component={AlarmDetailScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="RecordingPlayer" component={RecordingPlayerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
