// The raised card over the map that holds Back and the rows of a route.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { IconButton } from '../ui/IconButton.tsx';

interface RouteBoxProps {
  onBack: () => void;
  children: ReactNode;
}

export function RouteBox({ onBack, children }: RouteBoxProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={styles.rows}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, shadows, space }) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.floating,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  rows: { flex: 1 },
}));
