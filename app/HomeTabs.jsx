import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { guardScreen } from '@/Components/Navigation/ScreenGuard';
import TabBar from '@/Components/Navigation/TabBar';
import History from './tabs/History';
import Methods from './tabs/Methods';
import Settings from './tabs/Settings';
import Symbolic from './tabs/Symbolic';

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Methods" component={Methods} />
      <Tabs.Screen name="Symbolic" component={Symbolic} />
      <Tabs.Screen name="History" component={History} />
      <Tabs.Screen name="Settings" component={Settings} />
    </Tabs.Navigator>
  );
}
