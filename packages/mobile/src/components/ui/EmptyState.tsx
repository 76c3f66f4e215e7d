// A centered column that explains why there is no content and what to do next.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import type { Tone } from '../../theme/tones.ts';
import { AppText } from './AppText.tsx';
import { Button, type ButtonProps } from './Button.tsx';
import { IconCircle } from './IconCircle.tsx';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
  title: { marginTop: space.sm },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: space.lg },
}));
