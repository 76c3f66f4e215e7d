// The method that will pay for the ride. Pressing it chooses another.
import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { ICONS_BY_PAYMENT_KIND } from '../payments/paymentIcons.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface PaymentButtonProps {
  method: PaymentMethod;
  isDisabled: boolean;
  onPress: () => void;
}

export function PaymentButton({
  method,
  isDisabled,
  onPress,
}: PaymentButtonProps) {
  const styles = useStyles();
  const name = formatPaymentMethod(method);
  return (
    <Touchable
      aria-label={`Pay with ${name}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={ICONS_BY_PAYMENT_KIND[method.kind]} />
      <AppText variant="control" style={styles.name}>
        {name}
      </AppText>
      <Icon icon={ChevronDown} size={16} color="muted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ space, minTargetSize }) => ({
  button: {
    minHeight: minTargetSize,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: { flexShrink: 1, marginLeft: space.md, marginRight: space.xs },
}));
