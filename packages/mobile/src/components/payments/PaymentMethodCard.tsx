// A saved method as one choice in a radio group.
import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import Trash from 'lucide-react-native/icons/trash';
import { IconButton } from '../ui/IconButton.tsx';
import { OptionCard } from '../ui/OptionCard.tsx';
import { PaymentMethodIcon } from './PaymentMethodIcon.tsx';

interface PaymentMethodCardProps {
  method: PaymentMethod;
  isSelected: boolean;
  isDefault?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onDelete?: () => void;
}

export function PaymentMethodCard({
  method,
  isSelected,
  isDefault = false,
  isDisabled,
  onPress,
  onDelete,
}: PaymentMethodCardProps) {
  const name = formatPaymentMethod(method);
  return (
    <OptionCard
      art={<PaymentMethodIcon kind={method.kind} />}
      title={name}
      subtitle={isDefault ? 'Default' : undefined}
      statusTone="accent"
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      trailing={
        onDelete && (
          <IconButton
            icon={Trash}
            label={`Delete ${name}`}
            color="muted"
            isDisabled={isDisabled}
            onPress={onDelete}
          />
        )
      }
    />
  );
}
