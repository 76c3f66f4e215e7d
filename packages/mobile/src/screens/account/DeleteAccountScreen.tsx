// Explains what deleting the account does and costs, before the rider confirms.
import { formatCount } from '@evenfare/shared/format/measures';
import { formatMoneyTotal } from '@evenfare/shared/format/money';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarFront from 'lucide-react-native/icons/car-front';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Button } from '../../components/ui/Button.tsx';
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { FormIntro } from '../../components/ui/FormIntro.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { RowLayout } from '../../components/ui/RowLayout.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { useAccountDeletion } from '../../hooks/useAccountDeletion.ts';
import { useCurrentUser } from '../../hooks/useCurrentUser.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { owing } = useCurrentUser();
  const deletion = useAccountDeletion();
  const { openRides, cancellableRideCount, feeText } = deletion;

  if (openRides.isLoading || openRides.error) {
    return (
      <Screen title="Delete account">
        {openRides.error ? (
          <ErrorState
            title="We couldn’t check your rides"
            message={getErrorMessage(openRides.error)}
            onRetry={() => void openRides.refetch()}
          />
        ) : (
          <LoadingState label="Checking your rides" />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <ErrorText
            message={deletion.error && getErrorMessage(deletion.error)}
          />
          <Button
            variant="secondary"
            label="Keep my account"
            onPress={() => navigation.goBack()}
          />
          <TextButton
            tone="danger"
            label="Delete my account"
            isBusy={deletion.isDeleting}
            onPress={deletion.requestDeletion}
          />
        </>
      }
    >
      <FormIntro
        title="Delete account"
        message="Here’s what happens. It can’t be undone."
      />
      {cancellableRideCount > 0 && (
        <RowLayout
          icon={CalendarX}
          label={`${formatCount(cancellableRideCount, 'booked ride')} will be cancelled`}
          detail={
            feeText
              ? `Cancelling now costs ${feeText}.`
              : 'Cancelling now is free.'
          }
        />
      )}
      {deletion.hasTripInProgress && (
        <RowLayout
          icon={CarFront}
          label="Your current trip finishes first"
          detail="You’ll be charged its fare as usual."
        />
      )}
      {owing.length > 0 && (
        <RowLayout
          icon={CreditCard}
          label={`You still owe ${formatMoneyTotal(owing)}`}
          detail="Deletion waits until that’s paid, for 30 days at most."
        />
      )}
      <RowLayout
        icon={UserRoundX}
        label="Your details are erased"
        detail="Your profile, payment methods, saved places, addresses, routes and messages."
      />
      <RowLayout
        icon={ReceiptText}
        label="Receipts go too"
        detail="Download any you need first. We keep only dates and amounts, without your name."
      />
    </Screen>
  );
}
