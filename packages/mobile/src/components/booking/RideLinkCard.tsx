// A card on Home that leads to a ride, or to planning one.
import type { BodyStyle } from '@evenfare/shared/contract/vehicles';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { VehicleArt } from '../art/VehicleArt.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Card } from '../ui/Card.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface RideLinkCardProps {
  bodyStyle: BodyStyle;
  title: string;
  detail: string;
  isLive?: boolean;
  onPress: () => void;
}

export function RideLinkCard({
  bodyStyle,
  title,
  detail,
  isLive = false,
  onPress,
}: RideLinkCardProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={[styles.card, isLive && styles.live]}>
        <View aria-hidden>
          <VehicleArt bodyStyle={bodyStyle} width={64} />
        </View>
        <View style={styles.description}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {detail}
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
