import type { User } from '@evenfare/shared/contract/account';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    authSubject: 'maya@example.com',
    name: 'Maya Lindqvist',
    phone: '+12025550143',
    displayContact: 'maya@example.com',
    displayPhone: '+1 202 555 0143',
    status: 'active',
    defaultPaymentMethodId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    notifications: {
      rideUpdates: true,
      supportReplies: true,
      scheduledRideAlerts: true,
    },
    owing: [],
    deletionRequestedAt: null,
    pickupPin: false,
    ...overrides,
  };
}
