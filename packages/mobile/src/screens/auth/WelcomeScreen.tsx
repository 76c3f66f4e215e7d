// The first screen of a signed-out app.
import { ScrollView, View } from 'react-native';
import { BrandMark } from '../../components/art/BrandMark.tsx';
import { WelcomeArt } from '../../components/auth/WelcomeArt.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage.ts';
import { useSessionPhase } from '../../hooks/useSessionPhase.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const openLegalPage = useOpenLegalPage();
  const hasSessionExpired = useSessionPhase() === 'expired';
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <View style={styles.hero}>
        <View style={styles.brand}>
          <BrandMark size={64} />
          <AppText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            Evenfare
          </AppText>
          <AppText color="muted" align="center">
            Electric rides at one fair fare.
          </AppText>
        </View>
        <WelcomeArt />
      </View>
      <View style={styles.actions}>
        {hasSessionExpired && (
          <AppText variant="detail" color="muted" align="center">
            You were signed out. Sign in to continue.
          </AppText>
        )}
        <Button
          label="Sign in"
          onPress={() =>
            navigation.navigate('ContactEntry', { purpose: 'signIn' })
          }
        />
        <View style={styles.legalLinks}>
          <TextButton
            isCompact
            label="Terms of service"
            onPress={() => openLegalPage('termsUrl')}
          />
          <TextButton
            isCompact
            label="Privacy policy"
            onPress={() => openLegalPage('privacyPolicyUrl')}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ space }, insets) => ({
  screen: {
    flexGrow: 1,
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, space.sm),
  },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xxl,
    paddingVertical: space.xl,
  },
  brand: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
  },
  name: { marginTop: space.md },
  actions: { gap: space.sm, paddingHorizontal: space.gutter },
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
  },
}));
