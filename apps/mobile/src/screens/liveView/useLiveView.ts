import { useFocusEffect } from '@react-navigation/native';
import type { Device } from '@tiltwatch/contracts';
import { useEffect, useState } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useAppNavigation } from '../../navigation/routes';
import { getPlatform } from '../../platform';
import { subscribeToSteeringEvents } from '../../services/steering/steeringQueries';
import { useLayout } from '../../theme/useLayout';
import { getLayoutMode, getPadSize, getSurface } from './layout/layoutMode';
import { useLivePicture } from './picture';
import { usePresets } from './presets/usePresets';
import { useSteering } from './steering/useSteering';
import { useFullScreen } from './useFullScreen';
import { getVisibleControls } from './visibleControls';

export type LiveView = ReturnType<typeof useLiveView>;

function keepScreenAwake(): () => void {
  const { display } = getPlatform();
  display.setKeepAwake(true);
  return () => display.setKeepAwake(false);
}

/** The state that all of Live View's layouts share. */
export function useLiveView(device: Device) {
  const navigation = useAppNavigation();
  const layout = useLayout();
  const { isFullScreen, setIsFullScreen } = useFullScreen();
  const [isDrawerRequested, setIsDrawerOpen] = useState(false);
  const [isMuted, setIsMuted] = useState(true);
  const [isTalking, setIsTalking] = useState(false);

  const mode = getLayoutMode(layout, isFullScreen);
  const visible = getVisibleControls(device);
  const hasDrawer = visible.panTilt && (mode === 'phone' || mode === 'overlay');
  const isDrawerOpen = hasDrawer && isDrawerRequested;

  const picture = useLivePicture(device);
  const presets = usePresets(device.id, visible.panTilt);
  const steering = useSteering({
    deviceId: device.id,
    isSteerable: visible.steering,
    isPictureLive: picture.state === 'live',
  });

  useEffect(() => subscribeToSteeringEvents(device.id), [device.id]);
  useFocusEffect(keepScreenAwake);
  useHardwareBack(isDrawerOpen || isFullScreen, () =>
    isDrawerOpen ? setIsDrawerOpen(false) : setIsFullScreen(false),
  );

  return {
    device,
    picture,
    presets,
    steering,
    visible,
    mode,
    surface: getSurface(mode, visible.panTilt),
    padSize: getPadSize(mode, layout),
    isFullScreen,
    setIsFullScreen,
    isDrawerOpen,
    setIsDrawerOpen,
    isMuted,
    setIsMuted,
    isTalking,
    setIsTalking,
    goBack: () => (isFullScreen ? setIsFullScreen(false) : navigation.goBack()),
    openSettings: () => navigation.navigate('DeviceSettings', { deviceId: device.id }),
  };
}
