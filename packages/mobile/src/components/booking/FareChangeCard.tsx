// Compares the fare of a changed route with the one already agreed.
import type { Quote } from '@evenfare/shared/contract/quotes';
import { formatMoney } from '@evenfare/shared/format/money';
import { AppText } from '../ui/AppText.tsx';
import { DetailCard } from '../ui/DetailCard.tsx';
import { useAnnouncement } from '../ui/useAnnouncement.ts';
import { formatRouteLength } from './formatRouteLength.ts';

interface FareChangeCardProps {
  quote: Quote;
  agreedFareCents: number;
  newFareCents: number;
}

function formatDifference(
  agreedCents: number,
  newCents: number,
  currency: string
) {
  if (newCents === agreedCents) return 'The same as your current fare.';
  const amount = formatMoney(Math.abs(newCents - agreedCents), currency);
  const direction = newCents > agreedCents ? 'more' : 'less';
  return `${amount} ${direction} than your current fare of ${formatMoney(agreedCents, currency)}.`;
}

export function FareChangeCard({
  quote,
  agreedFareCents,
  newFareCents,
}: FareChangeCardProps) {
  const difference = formatDifference(
    agreedFareCents,
    newFareCents,
    quote.currency
  );
  useAnnouncement(difference);
  return (
    <DetailCard
      title="New fare"
      status={
        <AppText variant="detail" color="muted">
          {formatRouteLength(quote)}
        </AppText>
      }
      figure={formatMoney(newFareCents, quote.currency)}
    >
      <AppText variant="detail">{difference}</AppText>
    </DetailCard>
  );
}
