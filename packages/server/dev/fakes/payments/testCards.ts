// The tokens that the fake provider's form yields, and how each one behaves.
import type { PaymentMethodSummary } from '@evenfare/shared/contract/payments';

const DAY_S = 86_400;

export type MoneyOperation =
  'authorize' | 'capture' | 'release' | 'charge' | 'refund';

export interface TestCard {
  token: string;
  summary: PaymentMethodSummary;
  description: string;
  declinedOperations: MoneyOperation[];
  holdDurationS: number;
  losesFirstResponse: boolean;
}

const DEFAULT_BEHAVIOR = {
  declinedOperations: [],
  holdDurationS: 7 * DAY_S,
  losesFirstResponse: false,
};

export const WORKING_CARDS: TestCard[] = [
  {
    ...DEFAULT_BEHAVIOR,
    token: 'tok_card',
    summary: { kind: 'card', brand: 'Visa', last4: '4242' },
    description: 'Every payment succeeds',
  },
  {
    ...DEFAULT_BEHAVIOR,
    token: 'tok_wallet',
    summary: { kind: 'wallet', brand: 'Mastercard', last4: '4444' },
    description: 'Every payment succeeds',
  },
];

export const FAULTY_CARDS: TestCard[] = [
  {
    ...DEFAULT_BEHAVIOR,
    token: 'tok_declined',
    summary: { kind: 'card', brand: 'Visa', last4: '0002' },
    description: 'Declined at booking',
    declinedOperations: ['authorize', 'charge'],
  },
  {
    ...DEFAULT_BEHAVIOR,
    token: 'tok_capture_refused',
    summary: { kind: 'card', brand: 'Visa', last4: '0341' },
    description: 'Books, then fails when the trip ends',
    declinedOperations: ['capture', 'charge'],
  },
  {
    ...DEFAULT_BEHAVIOR,
    token: 'tok_lost_reply',
    summary: { kind: 'card', brand: 'Mastercard', last4: '0119' },
    description: 'Pays, but each first answer is lost',
    losesFirstResponse: true,
  },
  {
    ...DEFAULT_BEHAVIOR,
    token: 'tok_short_hold',
    summary: { kind: 'card', brand: 'Amex', last4: '0048' },
    description: 'Holds lapse after 48 hours',
    holdDurationS: 2 * DAY_S,
  },
];

export function findTestCard(token: string): TestCard | undefined {
  return [...WORKING_CARDS, ...FAULTY_CARDS].find(card => card.token === token);
}
