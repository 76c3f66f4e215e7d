// States what the rider owes. It renders nothing without a debt.
import type { User } from '@evenfare/shared/contract/account';
import { formatMoneyTotal } from '@evenfare/shared/format/money';
import { Banner } from '../ui/Banner.tsx';

interface OwingBannerProps {
  debts: User['owing'];
  /** Opens Payment methods. That screen omits it. */
  onPress?: () => void;
}

export function OwingBanner({ debts, onPress }: OwingBannerProps) {
  if (debts.length === 0) return null;
  const remedy = onPress
    ? 'You can book again once it’s paid.'
    : 'We’ll charge it to the payment method that you add or choose here.';
  return (
    <Banner
      tone="danger"
      title="Payment failed"
      detail={`You owe ${formatMoneyTotal(debts)}. ${remedy}`}
      action={onPress && { label: 'Update payment method', onPress }}
    />
  );
}
