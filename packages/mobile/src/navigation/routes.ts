// The routes of the stack and their parameters.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChatTarget } from '../hooks/useChatThread.ts';
import type { VerificationPurpose } from '../hooks/useContactVerification.ts';
import type { ReportTarget } from '../hooks/useReportForm.ts';

export type RouteParams = {
  Welcome: undefined;
  ContactEntry: { purpose: VerificationPurpose };
  CodeEntry: {
    purpose: VerificationPurpose;
    contact: string;
    challengeId: string;
  };
  ProfileSetup: undefined;

  Home: undefined;
  ScheduledRides: undefined;
  ScheduledConfirmation: { rideId: string };
  EditRide: { rideId: string };
  SavedPlaces: undefined;
  PlaceSearch: { kind: 'home' | 'work' | 'starred' };

  LiveTrip: { rideId: string };

  PaymentMethods: undefined;
  TripEnd: { rideId: string };
  History: undefined;
  TripDetail: { rideId: string };

  Profile: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  Support: undefined;
  Chat: ChatTarget | undefined;
  Report: ReportTarget;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

// React Navigation types useNavigation() through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
