// A live or upcoming ride on Home.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatDayAndTime } from '@evenfare/shared/format/dates';
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { VehicleArt } from '../art/VehicleArt.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Card } from '../ui/Card.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface OpenRideCardProps {
  ride: Ride;
  nowMs: number;
  onPress: () => void;
}

export function OpenRideCard({ ride, nowMs, onPress }: OpenRideCardProps) {
  const styles = useStyles();
  const upcomingTime = ride.status === 'scheduled' ? ride.scheduledFor : null;
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={[styles.card, upcomingTime === null && styles.live]}>
        <View aria-hidden>
          <VehicleArt bodyStyle={ride.bodyStyle} width={56} />
        </View>
        <View style={styles.description}>
          <AppText variant="strong">
            {upcomingTime === null
              ? RIDE_STATUS_LABELS[ride.status]
              : formatDayAndTime(upcomingTime, ride.utcOffsetMin, nowMs)}
          </AppText>
          <AppText variant="detail" color="muted" numberOfLines={1}>
            {`To ${ride.destination.label}`}
          </AppText>
        </View>
        <Icon icon={ChevronRight} size={18} color="outline" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  live: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  description: { flex: 1 },
}));
