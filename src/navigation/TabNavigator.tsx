import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AssetListScreen} from '../screens/assets/AssetListScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {RequestListScreen} from '../screens/requests/RequestListScreen';
import {SupportScreen} from '../screens/support/SupportScreen';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Assets" component={AssetListScreen} />
      <Tab.Screen name="Requests" component={RequestListScreen} />
      <Tab.Screen name="Support" component={SupportScreen} />
    </Tab.Navigator>
  );
}
