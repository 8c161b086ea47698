import type {ServiceType} from '@permea/domain';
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

/** What a new booking starts with. `isQuick` skips to the review step. */
export type BookingOptions = {assetId?: string; serviceType?: ServiceType; isQuick?: boolean};

export type BookingStepParams = {
  /** The step was opened from the review step and returns to it. */
  isEditing?: boolean;
  /** The step shows a draft from an earlier visit. */
  isRestored?: boolean;
  /** The booking that replaces the draft if the user agrees. */
  replacement?: BookingOptions;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AssetDetail: {assetId: string};
  AssetAdd: {isForBooking?: boolean} | undefined;
  AssetEdit: {assetId: string};
  BookingAsset: BookingStepParams | undefined;
  BookingService: BookingStepParams | undefined;
  BookingSlot: BookingStepParams | undefined;
  BookingContact: BookingStepParams | undefined;
  BookingReview: BookingStepParams | undefined;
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
