import { quoteEndpoints } from '@evenfare/shared/contract/quotes';
import { presentQuote } from '../presenters/quotes.ts';
import { createQuote } from '../services/quotes/createQuote.ts';
import { defineRoute } from './defineRoute.ts';

export const quoteRoutes = [
  defineRoute(quoteEndpoints.createQuote, async (context, { userId, body }) => {
    const { quote, area } = await createQuote(context, userId, body);
    return presentQuote(quote, area);
  }),
];
