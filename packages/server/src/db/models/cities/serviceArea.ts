import type {
  AreaPolygon,
  DistanceUnit,
} from '@evenfare/shared/contract/areas';
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  DataTypes,
  type Model,
  type Optional,
  type Sequelize,
} from 'sequelize';
import { createUuidKeyColumn } from '../columns.ts';

/** The plain attributes of a row, as the catalog cache holds them. */
export interface ServiceArea {
  id: string;
  datasetId: string;
  name: string;
  polygon: AreaPolygon;
  active: boolean;
  country: string;
  languages: string[];
  center: Coordinate;
  timeZone: string;
  currency: string;
  distanceUnit: DistanceUnit;
  emergencyNumber: string;
}

type ServiceAreaRow = ServiceArea &
  Model<ServiceArea, Optional<ServiceArea, 'id' | 'active'>>;

export function defineServiceAreaModel(sequelize: Sequelize) {
  return sequelize.define<ServiceAreaRow>('ServiceArea', {
    id: createUuidKeyColumn(),
    datasetId: DataTypes.UUID,
    name: DataTypes.TEXT,
    polygon: DataTypes.JSONB,
    active: DataTypes.BOOLEAN,
    country: DataTypes.TEXT,
    languages: DataTypes.ARRAY(DataTypes.TEXT),
    center: DataTypes.JSONB,
    timeZone: DataTypes.TEXT,
    currency: DataTypes.TEXT,
    distanceUnit: DataTypes.TEXT,
    emergencyNumber: DataTypes.TEXT,
  });
}
