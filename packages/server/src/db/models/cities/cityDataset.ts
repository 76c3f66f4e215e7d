// One import of a city: its search rows and its directory under DATA_DIR.
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

interface CityDatasetRow extends TableRow<CityDatasetRow> {
  id: CreationOptional<string>;
  formatVersion: number;
  deleteAt: Date | null;
}

export function defineCityDatasetModel(sequelize: Sequelize) {
  return sequelize.define<CityDatasetRow>('CityDataset', {
    id: createUuidKeyColumn(),
    formatVersion: DataTypes.INTEGER,
    deleteAt: DataTypes.DATE,
  });
}
