// One vehicle class with its fare, pickup estimate, seats and luggage room.
import type { Quote, QuoteOption } from '@evenfare/shared/contract/quotes';
import type { VehicleClass } from '@evenfare/shared/contract/vehicles';
import { formatCount } from '@evenfare/shared/format/measures';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatTimeSpan } from '@evenfare/shared/format/time';
import { useCompactLayout } from '../../theme/useCompactLayout.ts';
import { VehicleArt } from '../art/VehicleArt.tsx';
import { AppText } from '../ui/AppText.tsx';
import { OptionCard } from '../ui/OptionCard.tsx';

interface VehicleCardProps {
  vehicleClass: VehicleClass;
  option: QuoteOption;
  quote: Quote;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function describeAvailability({ pickupEtaS }: QuoteOption) {
  return pickupEtaS === null
    ? ({ subtitle: 'No car nearby', statusTone: 'neutral' } as const)
    : ({
        subtitle: `${formatTimeSpan(pickupEtaS)} away`,
        statusTone: 'positive',
      } as const);
}

function formatCapacity({ seats, luggageCount }: VehicleClass): string {
  const seatText = formatCount(seats, 'seat');
  return luggageCount === null
    ? seatText
    : `${seatText} · ${formatCount(luggageCount, 'bag')}`;
}

export function VehicleCard({
  vehicleClass,
  option,
  quote,
  ...cardProps
}: VehicleCardProps) {
  const artWidth = useCompactLayout().isNarrow ? 48 : 88;
  return (
    <OptionCard
      {...cardProps}
      {...(quote.scheduledFor === null && describeAvailability(option))}
      art={<VehicleArt bodyStyle={vehicleClass.bodyStyle} width={artWidth} />}
      title={vehicleClass.displayName}
      value={formatMoney(option.fareCents, quote.currency)}
    >
      <AppText variant="caption" color="muted">
        {formatCapacity(vehicleClass)}
      </AppText>
    </OptionCard>
  );
}
