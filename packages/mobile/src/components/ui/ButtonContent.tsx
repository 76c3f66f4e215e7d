// The label of a button, after its icon or spinner.
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/tokens.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';

interface ButtonContentProps {
  label: string;
  variant: 'strong' | 'label' | 'control';
  color: ColorName;
  icon?: LucideIcon;
  isBusy: boolean;
  align?: 'left' | 'center';
}

export function ButtonContent({
  label,
  variant,
  color,
  icon,
  isBusy,
  align = 'center',
}: ButtonContentProps) {
  const { colors } = useAppTheme();
  return (
    <>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} />}
      <AppText
        variant={variant}
        color={color}
        align={align}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
