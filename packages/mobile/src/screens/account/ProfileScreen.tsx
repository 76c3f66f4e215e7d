// Links to the rider's records, then their settings.
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { ProfileSummary } from '../../components/account/ProfileSummary.tsx';
import { SettingsSection } from '../../components/account/SettingsSection.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { useCurrentUser } from '../../hooks/useCurrentUser.ts';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage.ts';
import { useSignOut } from '../../hooks/useSignOut.ts';
import { useSupportThreads } from '../../hooks/useSupportThreads.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { PreferenceSections } from './PreferenceSections.tsx';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const styles = useStyles();
  const user = useCurrentUser();
  const { unreadCount } = useSupportThreads();
  const openLegalPage = useOpenLegalPage();
  const requestSignOut = useSignOut();

  return (
    <Screen title="Profile">
      <ProfileSummary
        name={user.name ?? ''}
        phone={user.displayPhone ?? ''}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <SettingsRow
        icon={ReceiptText}
        label="History"
        onPress={() => navigation.navigate('History')}
      />
      <SettingsRow
        icon={CalendarClock}
        label="Scheduled rides"
        onPress={() => navigation.navigate('ScheduledRides')}
      />
      <SettingsRow
        icon={CreditCard}
        label="Payment methods"
        badge={
          user.owing.length > 0
            ? { label: 'Unpaid', tone: 'danger' }
            : undefined
        }
        onPress={() => navigation.navigate('PaymentMethods')}
      />
      <SettingsRow
        icon={Star}
        label="Saved places"
        onPress={() => navigation.navigate('SavedPlaces')}
      />
      <SettingsRow
        icon={MessageCircle}
        label="Support"
        badge={
          unreadCount > 0
            ? { label: `${unreadCount} new`, tone: 'accent' }
            : undefined
        }
        onPress={() => navigation.navigate('Support')}
      />
      <PreferenceSections />
      <SettingsSection title="Account">
        <SettingsRow
          label="Change sign-in"
          detail={user.displayContact}
          onPress={() =>
            navigation.navigate('ContactEntry', { purpose: 'changeContact' })
          }
        />
        <SettingsRow
          label="Privacy policy"
          onPress={() => openLegalPage('privacyPolicyUrl')}
        />
        <SettingsRow
          label="Terms of service"
          onPress={() => openLegalPage('termsUrl')}
        />
      </SettingsSection>
      <View style={styles.destructiveActions}>
        <TextButton tone="danger" label="Sign out" onPress={requestSignOut} />
        {user.deletionRequestedAt === null && (
          <TextButton
            tone="danger"
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  destructiveActions: {
    alignItems: 'flex-start',
    gap: space.xs,
    marginTop: space.xl,
  },
}));
