// Takes its own space above the screens, so it never covers a control.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

const TITLE = 'You’re offline';

export function OfflineBanner() {
  const styles = useStyles();
  useAnnouncement(TITLE);
  return (
    <View role="alert" accessible style={styles.banner}>
      <Icon icon={WifiOff} color="caution" />
      <AppText
        variant="strong"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {TITLE}
      </AppText>
      <AppText variant="caption" color="caution" maxFontSizeMultiplier={1.3}>
        Reconnecting…
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(
  ({ colors, radii, shadows, space }, insets) => ({
    banner: {
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      marginTop: insets.top + space.sm,
      marginBottom: space.sm,
      marginHorizontal: space.lg,
      padding: space.md,
      borderRadius: radii.banner,
      backgroundColor: colors.raised,
      boxShadow: shadows.banner,
    },
    title: { flex: 1 },
  })
);
