// The safety, notification and appearance settings of the profile screen.
import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { SettingsSection } from '../../components/account/SettingsSection.tsx';
import { SegmentedControl } from '../../components/ui/SegmentedControl.tsx';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { SwitchRow } from '../../components/ui/SwitchRow.tsx';
import { usePorts } from '../../context/PortsContext.ts';
import { useCurrentUser } from '../../hooks/useCurrentUser.ts';
import {
  useNotificationSwitch,
  useProfileSwitch,
} from '../../hooks/useProfileSwitch.ts';
import { openNotificationSettings } from '../../services/notifications/pushRegistration.ts';
import { useNotificationStore } from '../../stores/notificationStore.ts';
import {
  setAppearance,
  usePreferencesStore,
} from '../../stores/preferencesStore.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferenceSections() {
  const styles = useStyles();
  const ports = usePorts();
  const user = useCurrentUser();
  const appearance = usePreferencesStore(state => state.appearance);
  const isPushDenied = useNotificationStore(state => state.isPushDenied);
  const pickupPin = useProfileSwitch(user.pickupPin, value => ({
    pickupPin: value,
  }));
  const rideUpdates = useNotificationSwitch('rideUpdates');
  const supportReplies = useNotificationSwitch('supportReplies');
  const scheduledRideAlerts = useNotificationSwitch('scheduledRideAlerts');

  return (
    <>
      <SettingsSection title="Safety">
        <SwitchRow
          label="Pickup PIN"
          detail="Your driver needs a four-digit code from you to start the trip."
          {...pickupPin}
        />
      </SettingsSection>
      <SettingsSection title="Notifications">
        {isPushDenied && (
          <SettingsRow
            icon={BellOff}
            label="Allow notifications"
            detail="They’re off on this phone, so updates appear only in the app."
            onPress={() => openNotificationSettings(ports)}
          />
        )}
        <SwitchRow
          label="Ride updates"
          detail="Your driver, delays and payments"
          {...rideUpdates}
        />
        <SwitchRow
          label="Support replies"
          detail="Answers to your chats and reports"
          {...supportReplies}
        />
        <SwitchRow
          label="Scheduled ride alerts"
          detail="An email or text if a scheduled ride runs into trouble"
          {...scheduledRideAlerts}
        />
      </SettingsSection>
      <SettingsSection title="Appearance">
        <View style={styles.appearance}>
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </View>
      </SettingsSection>
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  appearance: { marginTop: space.sm },
}));
