// The actions that stay in reach for the whole ride.
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';

// The largest scale at which a label fits a third of a narrow phone unbroken.
const MAX_LABEL_SCALE = 1.75;

interface TripAction {
  label: string;
  icon: LucideIcon;
  isBusy?: boolean;
  onPress: () => void;
}

export function TripActionBar({ actions }: { actions: TripAction[] }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.bar}>
      {actions.map(({ label, icon, isBusy = false, onPress }) => (
        <Touchable
          key={label}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={() => onPress()}
          style={styles.action}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon icon={icon} color="accent" />
          )}
          <AppText
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  bar: { flexDirection: 'row', gap: space.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
}));
