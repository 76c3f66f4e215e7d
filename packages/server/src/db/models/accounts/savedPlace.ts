import type { Place } from '@evenfare/shared/contract/places';
import type { SavedPlace } from '@evenfare/shared/contract/savedPlaces';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

export interface SavedPlaceRow extends TableRow<SavedPlaceRow> {
  id: CreationOptional<string>;
  userId: string;
  kind: SavedPlace['kind'];
  place: Place;
  createdAt: Date;
}

export function defineSavedPlaceModel(sequelize: Sequelize) {
  return sequelize.define<SavedPlaceRow>('SavedPlace', {
    id: createUuidKeyColumn(),
    userId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    place: DataTypes.JSONB,
    createdAt: DataTypes.DATE,
  });
}
