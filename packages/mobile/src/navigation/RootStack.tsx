// The app's one stack. The session phase selects which screens it contains.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';
import type { SessionPhase } from '../hooks/useSessionPhase.ts';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen.tsx';
import { EditProfileScreen } from '../screens/account/EditProfileScreen.tsx';
import { ProfileScreen } from '../screens/account/ProfileScreen.tsx';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen.tsx';
import { ContactEntryScreen } from '../screens/auth/ContactEntryScreen.tsx';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen.tsx';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen.tsx';
import { HistoryScreen } from '../screens/history/HistoryScreen.tsx';
import { TripDetailScreen } from '../screens/history/TripDetailScreen.tsx';
import { EditRideScreen } from '../screens/booking/EditRideScreen.tsx';
import { PlaceSearchScreen } from '../screens/booking/PlaceSearchScreen.tsx';
import { SavedPlacesScreen } from '../screens/booking/SavedPlacesScreen.tsx';
import { ScheduledConfirmationScreen } from '../screens/booking/ScheduledConfirmationScreen.tsx';
import { ScheduledRidesScreen } from '../screens/booking/ScheduledRidesScreen.tsx';
import { PaymentMethodsScreen } from '../screens/payments/PaymentMethodsScreen.tsx';
import { ChatScreen } from '../screens/support/ChatScreen.tsx';
import { ReportScreen } from '../screens/support/ReportScreen.tsx';
import { SupportScreen } from '../screens/support/SupportScreen.tsx';
import { LiveTripScreen } from '../screens/trip/LiveTripScreen.tsx';
import { TripEndScreen } from '../screens/trip/TripEndScreen.tsx';
import { useReduceMotion } from '../theme/useReduceMotion.ts';
import { createRideEndingListeners } from './createRideEndingListeners.ts';
import { HomeRoute } from './HomeRoute.tsx';
import type { RouteParams } from './routes.ts';

const Stack = createNativeStackNavigator<RouteParams>();

/**
 * Navigating to an open screen only replaces its params. The key discards the
 * previous ride's state, such as a rating or memo that was not sent.
 */
function renderScreenKeyedByRide({
  route: { params },
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}) {
  const key = params && 'rideId' in params ? String(params.rideId) : 'none';
  return <Fragment key={key}>{children}</Fragment>;
}

export function RootStack({ phase }: { phase: SessionPhase }) {
  const reduceMotion = useReduceMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: reduceMotion ? 'fade' : 'default',
      }}
    >
      {(phase === 'signedOut' || phase === 'expired') && (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {phase === 'needsProfile' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {phase === 'signedIn' && (
        <Stack.Group screenLayout={renderScreenKeyedByRide}>
          <Stack.Screen name="Home" component={HomeRoute} />
          <Stack.Screen
            name="ScheduledConfirmation"
            component={ScheduledConfirmationScreen}
          />
          <Stack.Screen
            name="ScheduledRides"
            component={ScheduledRidesScreen}
          />
          <Stack.Screen name="EditRide" component={EditRideScreen} />
          <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
          <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen
            name="PaymentMethods"
            component={PaymentMethodsScreen}
          />
          <Stack.Screen
            name="LiveTrip"
            component={LiveTripScreen}
            listeners={createRideEndingListeners}
          />
          <Stack.Screen
            name="TripEnd"
            component={TripEndScreen}
            listeners={createRideEndingListeners}
          />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} />
          <Stack.Screen name="Support" component={SupportScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="ContactEntry" component={ContactEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
