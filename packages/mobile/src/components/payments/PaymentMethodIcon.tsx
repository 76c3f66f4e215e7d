// A card-shaped tile that marks a method as a card or the phone wallet.
import type { PaymentMethodSummary } from '@evenfare/shared/contract/payments';
import CreditCard from 'lucide-react-native/icons/credit-card';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { Icon } from '../ui/Icon.tsx';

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
      <Icon
        icon={kind === 'wallet' ? SmartphoneNfc : CreditCard}
        size={height * 0.625}
      />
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
