// Shows and changes the method for this ride, or asks for a first one.
import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { PaymentButton } from '../../../components/booking/PaymentButton.tsx';
import { PaymentMethodCard } from '../../../components/payments/PaymentMethodCard.tsx';
import { Button } from '../../../components/ui/Button.tsx';
import { ModalSheet } from '../../../components/ui/ModalSheet.tsx';
import { TextButton } from '../../../components/ui/TextButton.tsx';
import type { Checkout } from '../../../hooks/booking/useCheckout.ts';
import { useAddPaymentMethod } from '../../../hooks/useAddPaymentMethod.ts';
import { useCurrentUser } from '../../../hooks/useCurrentUser.ts';
import { usePaymentMethods } from '../../../hooks/usePaymentMethods.ts';
import { updateBookingDraft } from '../../../stores/bookingDraftStore.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';

export function PaymentChooser({ checkout }: { checkout: Checkout }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { owing } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const { methods, error, refetch } = usePaymentMethods();
  const { addPaymentMethod, isAdding } = useAddPaymentMethod(selectMethod);
  const { paymentMethod, isSubmitting } = checkout;

  function selectMethod({ id }: PaymentMethod) {
    updateBookingDraft({ paymentMethodId: id });
    setIsOpen(false);
  }

  // Only Payment methods can pay a debt. Choosing a method here would not.
  function handleOpen() {
    if (owing.length > 0) navigation.navigate('PaymentMethods');
    else setIsOpen(true);
  }

  function handleAdd() {
    setIsOpen(false);
    addPaymentMethod();
  }

  if (!methods) {
    return (
      <TextButton
        isCompact
        label={error ? 'Reload payment' : 'Payment'}
        isBusy={!error}
        onPress={refetch}
      />
    );
  }
  const addProps = {
    label: 'Add a payment method',
    icon: Plus,
    onPress: handleAdd,
  };
  if (!paymentMethod)
    return <TextButton isCompact isBusy={isAdding} {...addProps} />;

  return (
    <>
      <PaymentButton
        method={paymentMethod}
        isDisabled={isSubmitting}
        onPress={handleOpen}
      />
      <ModalSheet
        isOpen={isOpen}
        title="Pay with"
        onClose={() => setIsOpen(false)}
      >
        <View
          role="radiogroup"
          aria-label="Payment methods"
          style={styles.methods}
        >
          {methods.map(method => (
            <PaymentMethodCard
              key={method.id}
              method={method}
              isSelected={method.id === paymentMethod.id}
              onPress={() => selectMethod(method)}
            />
          ))}
        </View>
        <Button variant="secondary" {...addProps} />
      </ModalSheet>
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  methods: { gap: space.md },
}));
