import type { Sequelize } from 'sequelize';
import { defineMessageModel } from './message.ts';
import { defineTicketModel } from './ticket.ts';

export function defineSupportModels(sequelize: Sequelize) {
  return {
    Ticket: defineTicketModel(sequelize),
    Message: defineMessageModel(sequelize),
  };
}
