// Opens the rider's support screens and plays the support agent.
import { randomUUID } from 'node:crypto';
import { endpoints } from '@evenfare/shared/contract/endpoints';

export async function openSupport(page) {
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Support/ }).click();
}

export function replyAsAgent(backend, ticket, body) {
  return backend.callOps(endpoints.sendOpsMessage, {
    params: { id: ticket.id },
    body: { id: randomUUID(), body },
  });
}
