// The trip that a conversation or report is about, or a prompt to choose one.
import type { Ride } from '@evenfare/shared/contract/ride';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { VehicleArt } from '../art/VehicleArt.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Card } from '../ui/Card.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { summarizeTrip } from './summarizeTrip.ts';

interface LinkedTripCardProps {
  ride?: Ride;
  /** Shown without a `ride`. */
  placeholder: string;
  nowMs: number;
  onPress?: () => void;
}

export function LinkedTripCard({
  ride,
  placeholder,
  nowMs,
  onPress,
}: LinkedTripCardProps) {
  const styles = useStyles();
  const summary = ride && summarizeTrip(ride, nowMs);
  const card = (
    <Card style={styles.card}>
      {ride ? (
        <VehicleArt bodyStyle={ride.bodyStyle} width={56} />
      ) : (
        <Icon icon={CarFront} />
      )}
      <View style={styles.description}>
        <AppText variant="label" numberOfLines={2}>
          {summary?.title ?? placeholder}
        </AppText>
        {summary && (
          <AppText variant="detail" color="muted">
            {summary.subtitle}
          </AppText>
        )}
      </View>
      {onPress && <Icon icon={ChevronDown} size={18} color="outline" />}
    </Card>
  );
  return onPress ? (
    <Touchable
      accessibilityHint="Opens the list of your trips"
      onPress={onPress}
    >
      {card}
    </Touchable>
  ) : (
    card
  );
}

const useStyles = createStylesHook(({ space }) => ({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  description: { flex: 1 },
}));
