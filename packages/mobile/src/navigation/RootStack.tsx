// The app's one stack. The session phase selects which screens it contains.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { SessionPhase } from '../hooks/useSessionPhase.ts';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen.tsx';
import { ContactEntryScreen } from '../screens/auth/ContactEntryScreen.tsx';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen.tsx';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen.tsx';
import { useReduceMotion } from '../theme/useReduceMotion.ts';
import { HomeRoute } from './HomeRoute.tsx';
import type { RouteParams } from './routes.ts';

const Stack = createNativeStackNavigator<RouteParams>();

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
        <Stack.Group>
          <Stack.Screen name="Home" component={HomeRoute} />
        </Stack.Group>
      )}
      <Stack.Screen name="ContactEntry" component={ContactEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
