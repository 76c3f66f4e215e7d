// Ready-made accounts. They sign in like any other, with a code from the outbox.
import type { ServiceContext } from '../../src/services/context.ts';
import { addPaymentMethod } from '../../src/services/paymentMethods/addPaymentMethod.ts';

const SEEDED_RIDERS = [
  {
    contact: 'maya@example.com',
    description: 'Has a saved card',
    name: 'Maya Lindqvist',
    status: 'active',
    cardToken: 'tok_card',
  },
  {
    contact: 'omar@example.com',
    description: 'Card fails at the end of a trip',
    name: 'Omar Haddad',
    status: 'active',
    cardToken: 'tok_capture_refused',
  },
  {
    contact: 'blake@example.com',
    description: 'Blocked from booking',
    name: 'Blake Turner',
    status: 'blocked',
    cardToken: 'tok_card',
  },
] as const;

export const TEST_LOGINS = SEEDED_RIDERS.map(({ contact, description }) => ({
  contact,
  description,
}));

export async function seedTestLogins(context: ServiceContext): Promise<void> {
  for (const { contact, name, status, cardToken } of SEEDED_RIDERS) {
    const [user, isCreated] = await context.db.User.findCreateFind({
      where: { authSubject: contact },
      defaults: {
        name,
        status,
        phone: '+14015550123',
        createdAt: context.clock.now(),
      },
    });
    if (isCreated) {
      await addPaymentMethod(context, user.id, cardToken);
    }
  }
}
