import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {AssetsContext, useAssetsQuery} from '../hooks/useAssets';
import {AssetAddScreen} from '../screens/assets/AssetAddScreen';
import {AssetDetailScreen} from '../screens/assets/AssetDetailScreen';
import {AssetEditScreen} from '../screens/assets/AssetEditScreen';
import {BillDetailScreen} from '../screens/billing/BillDetailScreen';
import {BillListScreen} from '../screens/billing/BillListScreen';
import {InvoiceScreen} from '../screens/billing/InvoiceScreen';
import {BookingAssetScreen} from '../screens/booking/BookingAssetScreen';
import {BookingContactScreen} from '../screens/booking/BookingContactScreen';
import {BookingReviewScreen} from '../screens/booking/BookingReviewScreen';
import {BookingServiceScreen} from '../screens/booking/BookingServiceScreen';
import {BookingSlotScreen} from '../screens/booking/BookingSlotScreen';
import {RescheduleScreen} from '../screens/booking/RescheduleScreen';
import {GiftCardListScreen} from '../screens/giftCards/GiftCardListScreen';
import {NotificationListScreen} from '../screens/notifications/NotificationListScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {ProfileEditScreen} from '../screens/profile/ProfileEditScreen';
import {RequestDetailScreen} from '../screens/requests/RequestDetailScreen';
import {ArticleScreen} from '../screens/support/ArticleScreen';
import {UrgentHelpScreen} from '../screens/support/UrgentHelpScreen';
import {
  readPersistedRouteStack,
  removePersistedRouteStack,
  setRouteStack,
} from '../store/routeStack';
import {BackgroundTasks} from './BackgroundTasks';
import type {DeepLinks} from './createDeepLinks';
import type {MainParamList} from './routes';
import {TabNavigator} from './TabNavigator';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<MainParamList>();

type Props = {deepLinks: DeepLinks};

export function MainNavigator({deepLinks}: Props) {
  const theme = useNavigationTheme();
  const assetsQuery = useAssetsQuery();
  const [initialRoutes] = useState(readPersistedRouteStack);
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    setRouteStack(initialRoutes);
    removePersistedRouteStack();
    setIsReady(true);
  }

  return (
    <AssetsContext value={assetsQuery}>
      <NavigationContainer
        theme={theme}
        linking={deepLinks}
        initialState={initialRoutes && {routes: initialRoutes}}
        onReady={handleReady}
        onStateChange={state => setRouteStack(state?.routes)}
      >
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
          <Stack.Screen name="AssetAdd" component={AssetAddScreen} />
          <Stack.Screen name="AssetEdit" component={AssetEditScreen} />
          <Stack.Screen name="BillList" component={BillListScreen} />
          <Stack.Screen name="BillDetail" component={BillDetailScreen} />
          <Stack.Screen name="Invoice" component={InvoiceScreen} />
          <Stack.Screen name="BookingAsset" component={BookingAssetScreen} />
          <Stack.Screen name="BookingService" component={BookingServiceScreen} />
          <Stack.Screen name="BookingSlot" component={BookingSlotScreen} />
          <Stack.Screen name="BookingContact" component={BookingContactScreen} />
          <Stack.Screen name="BookingReview" component={BookingReviewScreen} />
          <Stack.Screen name="Reschedule" component={RescheduleScreen} />
          <Stack.Screen name="GiftCardList" component={GiftCardListScreen} />
          <Stack.Screen name="NotificationList" component={NotificationListScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="UrgentHelp" component={UrgentHelpScreen} />
        </Stack.Navigator>
        {isReady && <BackgroundTasks />}
      </NavigationContainer>
    </AssetsContext>
  );
}
