// A card-shaped tile that marks a method as a card or the phone wallet.
import type { PaymentMethodSummary } from '@evenfare/shared/contract/payments';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { Icon } from '../ui/Icon.tsx';
import { ICONS_BY_PAYMENT_KIND } from './paymentIcons.ts';

const CARD_ASPECT_RATIO = 1.45;

interface PaymentMethodIconProps {
  kind: PaymentMethodSummary['kind'];
  height?: number;
}

export function PaymentMethodIcon({
  kind,
  height = 32,
}: PaymentMethodIconProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { height, width: height * CARD_ASPECT_RATIO }]}>
      <Icon icon={ICONS_BY_PAYMENT_KIND[kind]} size={height * 0.625} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.inset,
  },
}));
