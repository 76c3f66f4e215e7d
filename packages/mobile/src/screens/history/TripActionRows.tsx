// The list of actions at the end of Trip detail.
import type { Ride } from '@evenfare/shared/contract/ride';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { ICONS_BY_TICKET_KIND } from '../../components/support/ticketIcons.ts';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { useTripActions } from '../../hooks/useTripActions.ts';
import { MemoRow } from './MemoRow.tsx';

export function TripActionRows({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const actions = useTripActions(ride);
  const openReport = (kind: 'issue' | 'lost_item') =>
    navigation.navigate('Report', { kind, rideId: ride.id });

  return (
    <View>
      {actions.canRate && (
        <SettingsRow
          icon={Star}
          label="Rate this trip"
          onPress={actions.openRating}
        />
      )}
      {Boolean(ride.finalFareCents) && <MemoRow ride={ride} />}
      {actions.canBook && (
        <SettingsRow
          icon={RotateCw}
          label="Book again"
          onPress={actions.bookAgain}
        />
      )}
      {actions.canBook && ride.status === 'completed' && (
        <SettingsRow
          icon={ArrowLeftRight}
          label="Book the return"
          onPress={actions.bookReturn}
        />
      )}
      <SettingsRow
        icon={ICONS_BY_TICKET_KIND.issue}
        label="Report issue"
        onPress={() => openReport('issue')}
      />
      {ride.startedAt !== null && (
        <SettingsRow
          icon={ICONS_BY_TICKET_KIND.lost_item}
          label="Lost item"
          onPress={() => openReport('lost_item')}
        />
      )}
    </View>
  );
}
