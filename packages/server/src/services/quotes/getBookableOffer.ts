import { ApiError } from '@evenfare/shared/contract/errors';
import {
  findCoveringArea,
  OUTSIDE_AREA_MESSAGE,
} from '@evenfare/shared/rules/coverage';
import type { Transaction } from 'sequelize';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import type {
  QuoteAttributes,
  StoredQuoteOption,
} from '../../db/models/rides/quote.ts';
import { listAreas, listOfferedClasses } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { assertQuoteNotExpired, getQuoteOption } from './storedQuotes.ts';

/** One vehicle class of a quote. */
export interface Offer {
  quote: QuoteAttributes;
  option: StoredQuoteOption;
  area: ServiceArea;
}

/** Throws unless the quote is valid, and its areas and class are still active. */
export async function getBookableOffer(
  context: ServiceContext,
  quote: QuoteAttributes,
  vehicleClassId: string,
  transaction: Transaction
): Promise<Offer> {
  if (quote.rideId) {
    throw new ApiError(
      'invalid_state',
      'That fare is for changing a ride you’ve already booked.'
    );
  }
  assertQuoteNotExpired(quote, context.clock.now());
  const option = getQuoteOption(quote, vehicleClassId);

  const areas = await listAreas(context, transaction);
  const area = areas.find(({ id }) => id === quote.areaId);
  if (!area?.active || !findCoveringArea(areas, quote.trip.destination)) {
    throw new ApiError('outside_area', OUTSIDE_AREA_MESSAGE);
  }
  const offeredClasses = await listOfferedClasses(context, area, transaction);
  if (!offeredClasses.some(({ id }) => id === vehicleClassId)) {
    throw new ApiError(
      'quote_expired',
      `${option.vehicleClassName} is no longer offered. Please choose another car.`
    );
  }
  return { quote, option, area };
}
