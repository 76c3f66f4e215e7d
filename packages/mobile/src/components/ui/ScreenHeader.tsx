import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';

interface ScreenHeaderProps {
  title?: string;
  onBack: (() => void) | null;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        )}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ space, minTargetSize }, insets) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: insets.top + space.sm,
    paddingBottom: space.xs,
    paddingHorizontal: space.sm,
  },
  side: {
    flex: 1,
    minWidth: minTargetSize,
    minHeight: minTargetSize,
    justifyContent: 'center',
  },
  trailing: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
}));
