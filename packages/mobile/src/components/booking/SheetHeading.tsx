// The title of a step in the map's sheet, with an optional control at its right.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { useAnnouncement } from '../ui/useAnnouncement.ts';

interface SheetHeadingProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function SheetHeading({ title, subtitle, children }: SheetHeadingProps) {
  const styles = useStyles();
  // Steps replace each other inside one screen, which screen readers do not report.
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        <AppText variant="detail" color="muted" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flexGrow: 1, flexBasis: 156 },
}));
