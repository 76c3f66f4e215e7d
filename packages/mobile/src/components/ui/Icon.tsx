// A decorative lucide icon in a theme color, hidden from screen readers.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../theme/tokens.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'ink' }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
