// One short statement after its icon.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import type { ColorName } from '../../theme/tokens.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';

interface InfoRowProps {
  icon: LucideIcon;
  color?: ColorName;
  children: string;
}

export function InfoRow({ icon, color = 'muted', children }: InfoRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} />
      <AppText variant="detail" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
}));
