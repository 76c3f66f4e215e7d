import { BRAND_MARK } from '@evenfare/shared/design/brandMark';
import Svg, { Path, Rect } from 'react-native-svg';

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}
      aria-hidden
    >
      <Rect
        width={BRAND_MARK.size}
        height={BRAND_MARK.size}
        rx={BRAND_MARK.cornerRadius}
        fill={BRAND_MARK.backgroundColor}
      />
      <Path
        d={BRAND_MARK.path}
        fill="none"
        stroke={BRAND_MARK.strokeColor}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
