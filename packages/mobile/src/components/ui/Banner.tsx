// A notice card. It is raised when floating, and on a wash when inline.
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { TONE_COLORS, type Tone } from '../../theme/tones.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from './AppText.tsx';
import type { ButtonProps } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { TextButton } from './TextButton.tsx';
import { Touchable } from './Touchable.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

const ICONS_BY_TONE: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  positive: CircleCheck,
  caution: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'isDisabled'>;
  onPress?: () => void;
  onDismiss?: () => void;
  isFloating?: boolean;
}

export function Banner({
  title,
  detail,
  tone = 'accent',
  icon = ICONS_BY_TONE[tone],
  action,
  onPress,
  onDismiss,
  isFloating = false,
}: BannerProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { text, wash } = TONE_COLORS[tone];
  useAnnouncement(detail === undefined ? title : `${title}. ${detail}`);

  const message = (
    <View style={styles.message}>
      <Icon icon={icon} size={22} color={text} />
      <View style={styles.content}>
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );

  return (
    <View
      role="alert"
      style={[
        styles.banner,
        isFloating ? styles.floating : { backgroundColor: colors[wash] },
      ]}
    >
      <View style={styles.content}>
        {onPress ? (
          <Touchable onPress={() => onPress()}>{message}</Touchable>
        ) : (
          message
        )}
        {action && (
          <TextButton {...action} align="left" style={styles.action} />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          color="muted"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, shadows, space }) => ({
  banner: { flexDirection: 'row', borderRadius: radii.banner },
  floating: {
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.raised,
    boxShadow: shadows.banner,
  },
  content: { flex: 1 },
  message: { flexDirection: 'row', gap: space.md, padding: space.md },
  // Aligned with the text, past the icon.
  action: {
    alignSelf: 'flex-start',
    marginTop: -space.md,
    marginLeft: 46,
    marginRight: space.md,
  },
}));
