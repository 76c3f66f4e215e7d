// The chosen pickup time. Pressing it opens the picker.
import type { Area } from '@evenfare/shared/contract/areas';
import { findUtcOffsetMin } from '@evenfare/shared/rules/localTime';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { describePickupTime } from './describePickupTime.ts';

interface PickupTimeRowProps {
  scheduledFor: string;
  area: Area;
  nowMs: number;
  onPress?: () => void;
}

export function PickupTimeRow({
  scheduledFor,
  area,
  nowMs,
  onPress,
}: PickupTimeRowProps) {
  const styles = useStyles();
  const utcOffsetMin = findUtcOffsetMin(
    area.utcOffsets,
    Date.parse(scheduledFor)
  );
  const { day, clockTime, relativeTime, deviceTime } = describePickupTime(
    scheduledFor,
    utcOffsetMin,
    nowMs
  );
  const row = (
    <View style={styles.row}>
      <Icon icon={CalendarClock} color="accent" />
      <View style={styles.description}>
        <AppText variant="control">{`${day} at ${clockTime}`}</AppText>
        <AppText variant="caption" color="muted">
          {deviceTime
            ? `Pickup’s local time, ${relativeTime}\n${deviceTime}`
            : `Pickup ${relativeTime}`}
        </AppText>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="outline" />}
    </View>
  );

  return onPress ? (
    <Touchable
      accessibilityHint="Changes the pickup time"
      onPress={() => onPress()}
    >
      {row}
    </Touchable>
  ) : (
    row
  );
}

const useStyles = createStylesHook(({ space, minTargetSize }) => ({
  row: {
    minHeight: minTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  description: { flex: 1 },
}));
