// The layout of a screen without a map: header, content and pinned footer, all
// clear of the keyboard and the safe-area insets.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { FormScrollView } from './FormScrollView.tsx';
import { KeyboardSafeView } from './KeyboardSafeView.tsx';
import { ScreenHeader } from './ScreenHeader.tsx';

interface ScreenLayoutProps {
  title?: string;
  headerRight?: ReactNode;
  /** Defaults to going back in the stack. `null` hides the Back button. */
  onBack?: (() => void) | null;
  footer?: ReactNode;
  /** Pass `false` for a list, which scrolls itself and sets its own gutter. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  headerRight,
  onBack,
  footer,
  isScrollable = true,
  children,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <KeyboardSafeView style={styles.screen}>
      <ScreenHeader
        title={title}
        onBack={onBack === undefined ? () => navigation.goBack() : onBack}
        trailing={headerRight}
      />
      {isScrollable ? (
        <FormScrollView
          hasFooter={Boolean(footer)}
          style={[styles.content, !footer && styles.contentWithoutFooter]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardSafeView>
  );
}

const useStyles = createStylesHook(({ colors, space }, insets) => ({
  screen: { backgroundColor: colors.canvas },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.lg,
  },
  contentWithoutFooter: { paddingBottom: insets.bottom + space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: Math.max(insets.bottom, space.lg),
  },
}));
