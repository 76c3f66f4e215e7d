// One place, or one way to choose a place, in a list.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import type { Tone } from '../../theme/tones.ts';
import { AppText } from '../ui/AppText.tsx';
import { IconCircle } from '../ui/IconCircle.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface PlaceRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail?: string | null;
  onPress: () => void;
  /** A separate control at the right edge. */
  trailing?: ReactNode;
}

export function PlaceRow({
  icon,
  tone,
  title,
  detail,
  onPress,
  trailing,
}: PlaceRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.place}>
        <IconCircle icon={icon} tone={tone} size={32} />
        <View style={styles.description}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="detail" color="muted" numberOfLines={1}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  description: { flex: 1 },
  // Aligns the icon, not its touch target, with the gutter.
  trailing: { marginRight: -space.sm },
}));
