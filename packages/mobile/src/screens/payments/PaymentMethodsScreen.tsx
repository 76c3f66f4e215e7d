// Lists saved methods, and is where a debt gets paid.
import type { PaymentMethod } from '@evenfare/shared/contract/payments';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { HoldFailedBanner } from '../../components/payments/HoldFailedBanner.tsx';
import { OwingBanner } from '../../components/payments/OwingBanner.tsx';
import { PaymentMethodCard } from '../../components/payments/PaymentMethodCard.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { useAddPaymentMethod } from '../../hooks/useAddPaymentMethod.ts';
import { useCurrentUser } from '../../hooks/useCurrentUser.ts';
import { useIsOffline } from '../../hooks/useIsOffline.ts';
import { useOpenRides } from '../../hooks/useOpenRides.ts';
import { usePaymentMethodActions } from '../../hooks/usePaymentMethodActions.ts';
import { usePaymentMethods } from '../../hooks/usePaymentMethods.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';

const SECURITY_NOTE =
  'Card details go straight to our payment service. Evenfare never sees your card number.';

export function PaymentMethodsScreen() {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { owing } = useCurrentUser();
  const { rides } = useOpenRides();
  const { methods, defaultMethod, error, refetch } = usePaymentMethods();
  const { addPaymentMethod, isAdding } = useAddPaymentMethod();
  const { selectMethod, deleteMethod, isSelecting, isBusy } =
    usePaymentMethodActions();
  const isDisabled = isOffline || isBusy || isAdding;

  function renderMethod(method: PaymentMethod) {
    const isDefault = method.id === defaultMethod?.id;
    return (
      <PaymentMethodCard
        key={method.id}
        method={method}
        isSelected={isDefault}
        isDefault={isDefault}
        isDisabled={isDisabled}
        onPress={() => void selectMethod(method)}
        onDelete={() => void deleteMethod(method)}
      />
    );
  }

  function renderContent() {
    if (!methods) {
      return error ? (
        <ErrorState
          title="We couldn’t load your payment methods"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      ) : (
        <LoadingState label="Loading payment methods" />
      );
    }
    if (methods.length === 0) {
      return (
        <EmptyState
          icon={CreditCard}
          title="No saved payment methods — add one to book"
          message={SECURITY_NOTE}
        />
      );
    }
    return (
      <View style={styles.content}>
        <OwingBanner debts={owing} />
        <HoldFailedBanner rides={rides} />
        <View
          role="radiogroup"
          aria-label="Default payment method"
          style={styles.list}
        >
          {methods.map(renderMethod)}
        </View>
        {owing.length > 0 && defaultMethod && (
          <TextButton
            label={`Try ${formatPaymentMethod(defaultMethod)} again`}
            isBusy={isSelecting}
            isDisabled={isDisabled}
            onPress={() => void selectMethod(defaultMethod)}
          />
        )}
        <AppText variant="detail" color="muted">
          {methods.length > 1 && 'Tap a method to make it your default. '}
          {SECURITY_NOTE}
        </AppText>
      </View>
    );
  }

  return (
    <Screen
      title="Payment methods"
      footer={
        <Button
          label="Add card or wallet"
          icon={Plus}
          isBusy={isAdding}
          isDisabled={isOffline}
          onPress={addPaymentMethod}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  content: { gap: space.gutter },
  list: { gap: space.md },
}));
