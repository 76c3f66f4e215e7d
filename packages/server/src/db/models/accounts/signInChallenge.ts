import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

interface SignInChallengeRow extends TableRow<SignInChallengeRow> {
  id: string;
  contact: string;
  codeHash: string;
  /** The rider who is changing their contact; null for a sign-in. */
  userId: string | null;
  failureCount: CreationOptional<number>;
  expiresAt: Date;
}

export function defineSignInChallengeModel(sequelize: Sequelize) {
  return sequelize.define<SignInChallengeRow>('SignInChallenge', {
    id: createUuidKeyColumn(),
    contact: DataTypes.TEXT,
    codeHash: DataTypes.TEXT,
    userId: DataTypes.UUID,
    failureCount: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });
}
