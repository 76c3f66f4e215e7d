// Sign-in, the rider's profile and devices.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  centsSchema,
  createListSchema,
  createQueryNumberSchema,
  createTextSchema,
  currencySchema,
  idParamsSchema,
  instantSchema,
  uuidSchema,
} from './primitives.ts';

export const SIGN_IN_CODE_LENGTH = 6;

export const nameSchema = createTextSchema(1, 100);
export const phoneSchema = createTextSchema(1, 40);
export const contactSchema = createTextSchema(1, 254);

const notificationSettingsSchema = z.object({
  rideUpdates: z.boolean().describe('Push messages about rides and payments'),
  supportReplies: z
    .boolean()
    .describe('Push messages for replies from support'),
  scheduledRideAlerts: z
    .boolean()
    .describe('Mail or SMS about trouble with a scheduled ride'),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const userStatusSchema = z.enum(['active', 'blocked']);

export const userSchema = z
  .object({
    id: uuidSchema,
    authSubject: z.string().describe('The normalised sign-in contact'),
    name: z.string().nullable(),
    phone: z.string().nullable(),
    displayContact: z.string().describe('`authSubject`, formatted for reading'),
    displayPhone: z
      .string()
      .nullable()
      .describe('`phone`, formatted for reading'),
    status: userStatusSchema,
    defaultPaymentMethodId: uuidSchema.nullable(),
    createdAt: instantSchema,
    notifications: notificationSettingsSchema,
    owing: z.array(
      z.object({
        rideId: uuidSchema,
        amountCents: centsSchema,
        currency: currencySchema,
      })
    ),
    deletionRequestedAt: instantSchema.nullable(),
    pickupPin: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

const profileUpdateSchema = z
  .object({
    name: nameSchema.nullable(),
    phone: phoneSchema.nullable(),
    notifications: notificationSettingsSchema.partial().nullable(),
    defaultPaymentMethodId: uuidSchema.nullable(),
    pickupPin: z.boolean().nullable(),
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

const contactBodySchema = z.object({ contact: contactSchema });
const challengeSchema = z.object({ challengeId: uuidSchema });
const challengeResponseSchema = challengeSchema.extend({
  code: createTextSchema(1, 20),
});
export type ChallengeResponse = z.infer<typeof challengeResponseSchema>;

const deviceSchema = z.object({
  token: createTextSchema(1, 512),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.infer<typeof deviceSchema>;

export const accountEndpoints = {
  requestSignInCode: {
    method: 'post',
    path: '/auth/code',
    access: 'public',
    summary: 'Send a sign-in code to an email address or phone number',
    body: contactBodySchema,
    status: 202,
    response: challengeSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    summary: 'Exchange a code for a session token',
    body: challengeResponseSchema,
    status: 200,
    response: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: {
    method: 'post',
    path: '/auth/signout',
    access: 'rider',
    summary: 'End this session and close its sockets',
    status: 204,
  },
  getProfile: {
    method: 'get',
    path: '/me',
    access: 'rider',
    summary: 'Get the signed-in rider',
    status: 200,
    response: userSchema,
  },
  updateProfile: {
    method: 'patch',
    path: '/me',
    access: 'rider',
    summary:
      'Update the profile. Setting a default method charges any debt to it.',
    body: profileUpdateSchema,
    status: 200,
    response: userSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    access: 'rider',
    summary:
      'Cancel rides that have not started, settle, then erase the account',
    query: z.object({
      maxFeeCents: createQueryNumberSchema(centsSchema).optional(),
    }),
    status: 202,
  },
  requestContactChangeCode: {
    method: 'post',
    path: '/me/contact/code',
    access: 'rider',
    summary: 'Send a code to a new sign-in contact',
    body: contactBodySchema,
    status: 202,
    response: challengeSchema,
  },
  changeContact: {
    method: 'post',
    path: '/me/contact',
    access: 'rider',
    summary: 'Change the sign-in contact and end the other sessions',
    body: challengeResponseSchema,
    status: 200,
    response: userSchema,
  },
  registerDevice: {
    method: 'post',
    path: '/devices',
    access: 'rider',
    summary: 'Store a push token for this session',
    body: deviceSchema,
    status: 204,
  },
  getLegalLinks: {
    method: 'get',
    path: '/legal',
    access: 'public',
    summary: 'Get the addresses of the privacy policy and terms',
    status: 200,
    response: z.object({ privacyPolicyUrl: z.string(), termsUrl: z.string() }),
  },
  findOpsUsers: {
    method: 'get',
    path: '/ops/users',
    access: 'ops',
    summary: 'Find a rider by sign-in contact',
    query: contactBodySchema,
    status: 200,
    response: createListSchema(userSchema),
  },
  updateOpsUser: {
    method: 'patch',
    path: '/ops/users/:id',
    access: 'ops',
    summary: 'Block or unblock a rider',
    params: idParamsSchema,
    body: z.object({ status: userStatusSchema }),
    status: 200,
    response: userSchema,
  },
} as const satisfies EndpointTable;
