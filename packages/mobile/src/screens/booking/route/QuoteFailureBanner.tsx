// Explains why a route has no fare, and offers the remedy.
import { getWaypointRole } from '@evenfare/shared/rules/waypointRoles';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Banner } from '../../../components/ui/Banner.tsx';
import type { Waypoints } from '../../../helpers/waypoints.ts';
import type { QuoteState } from '../../../hooks/booking/useQuote.ts';
import {
  getErrorMessage,
  hasErrorCode,
} from '../../../services/api/apiErrors.ts';

interface QuoteFailureBannerProps {
  quoteState: QuoteState;
  waypoints: Waypoints;
  onEditWaypoint: (index: number) => void;
}

/** Renders nothing while the quote is loading or valid. */
export function QuoteFailureBanner({
  quoteState: { problem, error, refetch },
  waypoints,
  onEditWaypoint,
}: QuoteFailureBannerProps) {
  if (problem) {
    const { kind } = getWaypointRole(waypoints, problem.waypointIndex);
    return (
      <Banner
        tone="caution"
        icon={MapPinOff}
        title={problem.title}
        detail={problem.detail}
        action={{
          label: `Change ${kind}`,
          onPress: () => onEditWaypoint(problem.waypointIndex),
        }}
      />
    );
  }
  if (!error) return null;

  const canRetry = !hasErrorCode(error, 'schedule_window');
  return (
    <Banner
      tone="caution"
      title="We couldn’t get a fare"
      detail={getErrorMessage(error)}
      action={canRetry ? { label: 'Try again', onPress: refetch } : undefined}
    />
  );
}
