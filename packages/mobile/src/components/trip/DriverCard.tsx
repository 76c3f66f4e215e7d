// Who is driving, and how to recognize the car.
import type { Driver } from '@evenfare/shared/contract/ride';
import type { BodyStyle } from '@evenfare/shared/contract/vehicles';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useTextColumnStyle } from '../../theme/useTextColumnStyle.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { VehicleArt } from '../art/VehicleArt.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Card } from '../ui/Card.tsx';
import { DriverAvatar } from './DriverAvatar.tsx';

interface DriverCardProps {
  driver: Driver;
  bodyStyle: BodyStyle;
}

export function DriverCard({ driver, bodyStyle }: DriverCardProps) {
  const styles = useStyles();
  const descriptionStyle = useTextColumnStyle(80);
  const { colors } = useAppTheme();
  const rating = driver.rating.toFixed(1);

  return (
    <Card style={styles.card}>
      <DriverAvatar driver={driver} />
      <View style={descriptionStyle}>
        <View style={styles.nameRow}>
          <AppText variant="strong">{driver.firstName}</AppText>
          <View
            accessible
            role="img"
            aria-label={`Rated ${rating} out of 5`}
            style={styles.rating}
          >
            <Star size={12} color={colors.star} fill={colors.star} />
            <AppText variant="detail" color="muted">
              {rating}
            </AppText>
          </View>
        </View>
        <AppText variant="detail" color="muted">
          {driver.vehicleModel}
        </AppText>
      </View>
      <View style={styles.vehicle}>
        <VehicleArt bodyStyle={bodyStyle} width={76} />
        <View style={styles.plate}>
          <AppText variant="strong">{driver.plate}</AppText>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    padding: space.md,
  },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  // The drawing has empty space above the roof.
  vehicle: { maxWidth: '100%', alignItems: 'center', marginTop: -space.sm },
  plate: {
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderColor: colors.ink,
    borderRadius: 6,
  },
}));
