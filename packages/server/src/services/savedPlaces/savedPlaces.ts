// A rider's Home, Work and starred places.
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@evenfare/shared/contract/errors';
import type { SavedPlace } from '@evenfare/shared/contract/savedPlaces';
import type { SavedPlaceRow } from '../../db/models/accounts/savedPlace.ts';
import { assertNotErased } from '../accounts/assertNotErased.ts';
import { lockUser } from '../accounts/lockUser.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

const MAX_STARRED_PLACE_COUNT = 50;

export function listSavedPlaces(
  { db }: ServiceContext,
  userId: string
): Promise<SavedPlaceRow[]> {
  return db.SavedPlace.findAll({
    where: { userId },
    order: [['createdAt', 'DESC'], 'id'],
  });
}

export function savePlace(
  context: ServiceContext,
  userId: string,
  { kind, place }: Omit<SavedPlace, 'id'>
): Promise<SavedPlaceRow> {
  const { db, clock } = context;
  return db.sequelize.transaction(async transaction => {
    assertNotErased(await lockUser(context, userId, transaction));
    const rowsOfKind = await db.SavedPlace.findAll({
      where: { userId, kind },
      transaction,
    });
    const existingRow =
      kind === 'starred'
        ? rowsOfKind.find(row => isDeepStrictEqual(row.place, place))
        : rowsOfKind[0];
    if (existingRow) {
      return existingRow.update({ place }, { transaction });
    }
    if (rowsOfKind.length >= MAX_STARRED_PLACE_COUNT) {
      throw new ApiError(
        'invalid_state',
        `You can star up to ${MAX_STARRED_PLACE_COUNT} places. Remove one first.`
      );
    }
    return db.SavedPlace.create(
      { userId, kind, place, createdAt: clock.now() },
      { transaction }
    );
  });
}

export async function deleteSavedPlace(
  { db }: ServiceContext,
  userId: string,
  id: string
): Promise<void> {
  const deletedCount = await db.SavedPlace.destroy({ where: { id, userId } });
  if (deletedCount === 0) {
    throw createNotFoundError('place');
  }
}
