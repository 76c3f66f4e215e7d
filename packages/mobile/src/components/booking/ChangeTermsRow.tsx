// Says until when a scheduled ride can be edited or cancelled free.
import { formatMoney } from '@evenfare/shared/format/money';
import { CANCELLATION_FEE_CENTS } from '@evenfare/shared/rules/cancellation';
import { canEditScheduledRide } from '@evenfare/shared/rules/schedule';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { InfoRow } from './InfoRow.tsx';

interface ChangeTermsRowProps {
  scheduledFor: string;
  currency: string;
  nowMs: number;
}

export function ChangeTermsRow({
  scheduledFor,
  currency,
  nowMs,
}: ChangeTermsRowProps) {
  if (canEditScheduledRide({ status: 'scheduled', scheduledFor }, nowMs)) {
    return (
      <InfoRow icon={CalendarCheck}>
        Edit or cancel free until 60 minutes before pickup.
      </InfoRow>
    );
  }
  const fee = formatMoney(CANCELLATION_FEE_CENTS, currency);
  return (
    <InfoRow icon={TriangleAlert} color="caution">
      {`Under 60 minutes away, so it can’t be edited and costs ${fee} to cancel.`}
    </InfoRow>
  );
}
