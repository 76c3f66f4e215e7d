import type { Sequelize } from 'sequelize';
import { defineNoticeModel } from './notice.ts';
import { defineOutboxMessageModel } from './outboxMessage.ts';
import { defineQuoteModel } from './quote.ts';
import { defineRideModel } from './ride.ts';
import { defineRideEventModel } from './rideEvent.ts';
import { defineRideLocationModel } from './rideLocation.ts';

export function defineRideModels(sequelize: Sequelize) {
  return {
    Quote: defineQuoteModel(sequelize),
    Ride: defineRideModel(sequelize),
    RideEvent: defineRideEventModel(sequelize),
    RideLocation: defineRideLocationModel(sequelize),
    Notice: defineNoticeModel(sequelize),
    OutboxMessage: defineOutboxMessageModel(sequelize),
  };
}
