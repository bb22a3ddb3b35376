import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Cctv from 'lucide-react-native/icons/cctv';
import Images from 'lucide-react-native/icons/images';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { selectionBarStore } from '../components/selection';
import { FloatingTabBar, type TabItem } from '../components/ui';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { useAlarmRouting } from '../screens/alarms/useAlarmRouting';
import { useUnreadAlarmCount } from '../screens/alarms/useUnreadAlarmCount';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { useDeviceMembership } from '../screens/devices/useDeviceMembership';
import { MediaScreen } from '../screens/media/MediaScreen';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadCount = useUnreadAlarmCount();
  const isSelecting = useStore(selectionBarStore, (selectionBar) => selectionBar.isVisible);
  if (isSelecting) return null;

  const tabs: TabItem<keyof TabParams>[] = [
    { key: 'Devices', label: t('tabs.devices'), icon: Cctv },
    { key: 'Alarms', label: t('tabs.alarms'), icon: Bell, badgeCount: unreadCount },
    { key: 'Media', label: t('tabs.media'), icon: Images },
    { key: 'Account', label: t('tabs.account'), icon: UserRound },
  ];
  return (
    <FloatingTabBar
      tabs={tabs}
      activeKey={tabs[state.index]?.key ?? 'Devices'}
      onSelect={(key) => navigation.navigate(key)}
    />
  );
}

export function MainTabs() {
  useDeviceMembership();
  useAlarmRouting();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Devices" component={DevicesScreen} />
      <Tabs.Screen name="Alarms" component={AlarmsScreen} />
      <Tabs.Screen name="Media" component={MediaScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
