import Star from 'lucide-react-native/icons/star';
import { useAppTheme } from '../../theme/useAppTheme.ts';

export const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarIconProps {
  size: number;
  isFilled: boolean;
}

export function StarIcon({ size, isFilled }: StarIconProps) {
  const { colors } = useAppTheme();
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.star : colors.outline}
      fill={isFilled ? colors.star : 'none'}
    />
  );
}
