import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: {email: string};
  PasswordReset: {email: string};
  CodeEntry: {email: string};
  UrgentHelp: undefined;
};

export type TabParamList = {
  Home: undefined;
  Assets: undefined;
  Requests: undefined;
  Support: undefined;
};

/** `isEditing` marks a step that was opened from the review step and returns to it. */
type BookingStepParams = {isEditing?: boolean} | undefined;

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AssetDetail: {assetId: string};
  AssetAdd: {isForBooking?: boolean} | undefined;
  AssetEdit: {assetId: string};
  BookingAsset: BookingStepParams;
  BookingService: BookingStepParams;
  BookingSlot: BookingStepParams;
  BookingContact: BookingStepParams;
  BookingReview: undefined;
  RequestDetail: {requestId: string; isJustBooked?: boolean};
  Reschedule: {requestId: string};
  BillList: undefined;
  BillDetail: {billId: string};
  Invoice: {billId: string};
  GiftCardList: undefined;
  Article: {articleId: string; isFromBooking?: boolean};
  UrgentHelp: undefined;
  NotificationList: undefined;
  Profile: undefined;
  ProfileEdit: undefined;
};

export type AppParamList = AuthParamList & MainParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;
