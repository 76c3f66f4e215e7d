// Model helpers. Constraints and defaults are declared in the migrations.
import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
} from 'sequelize';

export type TableRow<Row extends Model> = Model<
  InferAttributes<Row>,
  InferCreationAttributes<Row>
>;

// A function, because Sequelize mutates the attribute objects that it is given.
export function createUuidKeyColumn() {
  return {
    type: DataTypes.UUID,
    primaryKey: true,
    defaultValue: DataTypes.UUIDV4,
  };
}
