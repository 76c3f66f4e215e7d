// Sign-in, the profile, devices, and the operator's view of riders.
import { accountEndpoints } from '@evenfare/shared/contract/account';
import { presentUser, presentUserById } from '../presenters/users.ts';
import { findUserByContact } from '../services/accounts/findUserByContact.ts';
import { registerDevice } from '../services/accounts/registerDevice.ts';
import { requestAccountDeletion } from '../services/accounts/requestAccountDeletion.ts';
import { setUserStatus } from '../services/accounts/setUserStatus.ts';
import { updateProfile } from '../services/accounts/updateProfile.ts';
import { changeContact } from '../services/auth/changeContact.ts';
import { issueChallenge } from '../services/auth/issueChallenge.ts';
import { signIn } from '../services/auth/signIn.ts';
import { signOut } from '../services/auth/signOut.ts';
import { defineRoute } from './defineRoute.ts';

export const accountRoutes = [
  defineRoute(
    accountEndpoints.requestSignInCode,
    (context, { body, clientAddress }) =>
      issueChallenge(context, { ...body, clientAddress, userId: null })
  ),

  defineRoute(accountEndpoints.signIn, async (context, { body }) => {
    const { token, user } = await signIn(context, body);
    return { token, user: await presentUser(context, user) };
  }),

  defineRoute(accountEndpoints.signOut, (context, { sessionId }) =>
    signOut(context, sessionId)
  ),

  defineRoute(accountEndpoints.getProfile, (context, { userId }) =>
    presentUserById(context, userId)
  ),

  defineRoute(
    accountEndpoints.updateProfile,
    async (context, { userId, body }) => {
      await updateProfile(context, userId, body);
      return presentUserById(context, userId);
    }
  ),

  defineRoute(accountEndpoints.deleteAccount, (context, { userId, query }) =>
    requestAccountDeletion(context, userId, query.maxFeeCents ?? null)
  ),

  defineRoute(
    accountEndpoints.requestContactChangeCode,
    (context, { body, clientAddress, userId }) =>
      issueChallenge(context, { ...body, clientAddress, userId })
  ),

  defineRoute(
    accountEndpoints.changeContact,
    async (context, { userId, sessionId, body }) =>
      presentUser(
        context,
        await changeContact(context, { userId, sessionId }, body)
      )
  ),

  defineRoute(
    accountEndpoints.registerDevice,
    (context, { userId, sessionId, body }) =>
      registerDevice(context, { userId, sessionId }, body)
  ),

  defineRoute(
    accountEndpoints.getLegalLinks,
    ({ settings }) => settings.legalLinks
  ),

  defineRoute(accountEndpoints.findOpsUsers, async (context, { query }) => {
    const user = await findUserByContact(context, query.contact);
    return { items: user ? [await presentUser(context, user)] : [] };
  }),

  defineRoute(
    accountEndpoints.updateOpsUser,
    async (context, { params, body }) =>
      presentUser(context, await setUserStatus(context, params.id, body.status))
  ),
];
