// The driver's photo over their initial, which shows if the photo does not load.
import type { Driver } from '@evenfare/shared/contract/ride';
import { formatInitial } from '@evenfare/shared/tracking/tripStatusText';
import { Image, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';

export function DriverAvatar({ driver }: { driver: Driver }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="heading" allowFontScaling={false}>
        {formatInitial(driver.firstName)}
      </AppText>
      {driver.photoUrl ? (
        <Image
          source={{ uri: driver.photoUrl }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.inset,
  },
}));
