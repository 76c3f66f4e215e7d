// Replaces Home for a rider who cannot book, and leads to all that stays open.
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import { formatMoneyTotal } from '@evenfare/shared/format/money';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren } from 'react';
import { Button } from '../../components/ui/Button.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { useCurrentUser } from '../../hooks/useCurrentUser.ts';
import { useOpenRides } from '../../hooks/useOpenRides.ts';

export function RestrictedHomeLayout({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const { owing } = useCurrentUser();
  const { liveRides } = useOpenRides();
  return (
    <Screen
      onBack={null}
      footer={
        <Button
          label="Contact support"
          onPress={() => navigation.navigate('Support')}
        />
      }
    >
      {children}
      {liveRides.map(ride => (
        <SettingsRow
          key={ride.id}
          icon={CarFront}
          label="Your current ride"
          detail={RIDE_STATUS_LABELS[ride.status]}
          onPress={() => navigation.navigate('LiveTrip', { rideId: ride.id })}
        />
      ))}
      {owing.length > 0 && (
        <SettingsRow
          icon={CreditCard}
          label={`Pay ${formatMoneyTotal(owing)}`}
          badge={{ label: 'Unpaid', tone: 'danger' }}
          onPress={() => navigation.navigate('PaymentMethods')}
        />
      )}
      <SettingsRow
        icon={ReceiptText}
        label="History"
        onPress={() => navigation.navigate('History')}
      />
      <SettingsRow
        icon={UserRound}
        label="Profile"
        onPress={() => navigation.navigate('Profile')}
      />
    </Screen>
  );
}
