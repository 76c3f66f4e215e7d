// The rider's initial, name and phone number, as a button that opens the editor.
import { formatInitial } from '@evenfare/shared/tracking/tripStatusText';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { IconCircle } from '../ui/IconCircle.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface ProfileSummaryProps {
  name: string;
  phone: string;
  onPress: () => void;
}

export function ProfileSummary({ name, phone, onPress }: ProfileSummaryProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${name}, ${phone}. Edit name and phone`}
      onPress={onPress}
      style={styles.summary}
    >
      <View aria-hidden style={styles.avatar}>
        <AppText variant="title" color="canvas" allowFontScaling={false}>
          {formatInitial(name)}
        </AppText>
      </View>
      <View style={styles.description}>
        <AppText variant="title" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="detail" color="muted" isTabular>
          {phone}
        </AppText>
      </View>
      <IconCircle icon={Pencil} size={36} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginBottom: space.md,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.ink,
  },
  description: { flex: 1 },
}));
