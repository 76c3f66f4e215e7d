// The words that riders see for ticket kinds and categories.
import {
  CATEGORIES_BY_TICKET_KIND,
  type Ticket,
} from '@evenfare/shared/contract/support';

type Category = (typeof CATEGORIES_BY_TICKET_KIND)[Ticket['kind']][number];

const KIND_LABELS: Record<Ticket['kind'], string> = {
  chat: 'Support chat',
  issue: 'Issue report',
  lost_item: 'Lost item',
  safety: 'Safety report',
};

export const REPORT_TITLES = {
  issue: 'Report an issue',
  lost_item: 'Report a lost item',
  safety: 'Report a safety issue',
};

const CATEGORY_LABELS: Record<Category, string> = {
  fare: 'Fare',
  driver: 'Driver',
  vehicle: 'Vehicle',
  route: 'Route',
  app: 'App',
  phone: 'Phone',
  wallet: 'Wallet',
  keys: 'Keys',
  bag: 'Bag',
  clothing: 'Clothing',
  driving: 'Unsafe driving',
  behavior: 'Driver conduct',
  accident: 'Accident',
  other: 'Something else',
};

export function listCategoryOptions(kind: Ticket['kind']) {
  return CATEGORIES_BY_TICKET_KIND[kind].map(category => ({
    value: category,
    label: CATEGORY_LABELS[category],
  }));
}

/** "Lost item · Keys", or only the kind if the category adds nothing. */
export function formatTicketTitle(
  kind: Ticket['kind'],
  category = 'other'
): string {
  const option = listCategoryOptions(kind).find(
    ({ value }) => value === category
  );
  return option && category !== 'other'
    ? `${KIND_LABELS[kind]} · ${option.label}`
    : KIND_LABELS[kind];
}
