import type { Route, Trip } from '@evenfare/shared/contract/places';
import type { QuoteOption } from '@evenfare/shared/contract/quotes';
import type { BodyStyle, Rates } from '@evenfare/shared/contract/vehicles';
import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type Sequelize,
} from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

export interface StoredQuoteOption extends QuoteOption {
  vehicleClassName: string;
  bodyStyle: BodyStyle;
  rates: Rates;
}

export interface QuoteRow extends TableRow<QuoteRow> {
  id: CreationOptional<string>;
  userId: string;
  areaId: string;
  trip: Trip;
  route: Route;
  currency: string;
  options: StoredQuoteOption[];
  scheduledFor: Date | null;
  /** Set, with `tripRevision`, on a quote that changes an existing ride. */
  rideId: string | null;
  tripRevision: number | null;
  expiresAt: Date;
}

export type QuoteAttributes = InferAttributes<QuoteRow>;

export function defineQuoteModel(sequelize: Sequelize) {
  return sequelize.define<QuoteRow>('Quote', {
    id: createUuidKeyColumn(),
    userId: DataTypes.UUID,
    areaId: DataTypes.UUID,
    trip: DataTypes.JSONB,
    route: DataTypes.JSONB,
    currency: DataTypes.TEXT,
    options: DataTypes.JSONB,
    scheduledFor: DataTypes.DATE,
    rideId: DataTypes.UUID,
    tripRevision: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });
}
