import type { Sequelize } from 'sequelize';
import { defineDeviceModel } from './device.ts';
import { defineRateLimitEventModel } from './rateLimitEvent.ts';
import { defineSavedPlaceModel } from './savedPlace.ts';
import { defineSessionModel } from './session.ts';
import { defineSignInChallengeModel } from './signInChallenge.ts';
import { defineUserModel } from './user.ts';

export function defineAccountModels(sequelize: Sequelize) {
  return {
    User: defineUserModel(sequelize),
    Session: defineSessionModel(sequelize),
    Device: defineDeviceModel(sequelize),
    SignInChallenge: defineSignInChallengeModel(sequelize),
    RateLimitEvent: defineRateLimitEventModel(sequelize),
    SavedPlace: defineSavedPlaceModel(sequelize),
  };
}
