// The navigation container, and the banners and dialog that all screens share.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OfflineBanner } from '../components/ui/OfflineBanner.tsx';
import { BannerOffsetContext } from '../context/BannerOffsetContext.ts';
import { useIsOffline } from '../hooks/useIsOffline.ts';
import { useSessionPhase } from '../hooks/useSessionPhase.ts';
import { createStylesHook } from '../theme/createStylesHook.ts';
import { useAppTheme } from '../theme/useAppTheme.ts';
import { BannerHost } from './BannerHost.tsx';
import { ConfirmationHost } from './ConfirmationHost.tsx';
import { navigationRef } from './navigationRef.ts';
import { RootStack } from './RootStack.tsx';
import { SessionEffects } from './SessionEffects.tsx';

function useNavigationTheme() {
  const { scheme, colors } = useAppTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.canvas },
    }),
    [scheme, colors]
  );
}

export function AppShell() {
  const styles = useStyles();
  const navigationTheme = useNavigationTheme();
  const isOffline = useIsOffline();
  const phase = useSessionPhase();
  const [bannerOffset, setBannerOffset] = useState<number | null>(null);
  return (
    <View style={styles.shell}>
      {isOffline && <OfflineBanner />}
      {/* Insets are relative to a provider, so the top one is 0 under the banner. */}
      <SafeAreaProvider>
        {/* The key discards the previous phase's history and screen state. */}
        <NavigationContainer
          key={phase}
          ref={navigationRef}
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
        >
          <BannerOffsetContext value={setBannerOffset}>
            <RootStack phase={phase} />
          </BannerOffsetContext>
          {phase === 'signedIn' && (
            <>
              <SessionEffects />
              <ConfirmationHost />
            </>
          )}
        </NavigationContainer>
        <BannerHost offset={bannerOffset} />
      </SafeAreaProvider>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  shell: { flex: 1, backgroundColor: colors.canvas },
}));
