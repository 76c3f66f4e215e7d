import type { Quote } from '@evenfare/shared/contract/quotes';
import type { ServiceArea } from '../db/models/cities/serviceArea.ts';
import type { QuoteRow } from '../db/models/rides/quote.ts';

export function presentQuote(quote: QuoteRow, area: ServiceArea): Quote {
  return {
    id: quote.id,
    expiresAt: quote.expiresAt.toISOString(),
    areaId: quote.areaId,
    currency: quote.currency,
    distanceUnit: area.distanceUnit,
    scheduledFor: quote.scheduledFor?.toISOString() ?? null,
    distanceM: quote.route.distanceM,
    durationS: quote.route.durationS,
    routePolyline: quote.route.routePolyline,
    options: quote.options.map(option => ({
      vehicleClassId: option.vehicleClassId,
      fareCents: option.fareCents,
      fareLines: option.fareLines,
      pickupEtaS: option.pickupEtaS,
    })),
  };
}
