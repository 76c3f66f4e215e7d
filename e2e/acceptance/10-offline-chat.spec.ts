import { endpoints } from '@evenfare/shared/contract/endpoints';
import { clickButton } from '../pages/app.ts';
import { openSupport, replyAsAgent } from '../pages/support.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp } from '../support/openApp.ts';

test('10. a chat message sent offline is queued, and sent on reconnect', async ({
  page,
  context,
  backend,
  rider,
}) => {
  const bodies = ['Is anyone there?', 'I’m in a tunnel.'];
  await openApp(page, rider);
  await openSupport(page);
  await page.getByRole('button', { name: 'Chat with us' }).click();

  // A phone opens its keyboard for the focused input.
  const input = page.getByRole('textbox', { name: 'Message' });
  await input.click();
  await expect(input).toBeFocused();

  await context.setOffline(true);
  for (const body of bodies) {
    await input.fill(body);
    await clickButton(page, 'Send');
  }
  const queuedMarks = page.getByText('Waiting to send', { exact: true });
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(queuedMarks).toHaveCount(2);
  expect((await rider.callApi(endpoints.listTickets, {})).items).toEqual([]);

  await context.setOffline(false);
  await expect(queuedMarks).toHaveCount(0);
  await expect(page.getByText('You’re offline')).toBeHidden();
  const { items: tickets } = await rider.callApi(endpoints.listTickets, {});
  expect(tickets).toHaveLength(1);
  const { items: messages } = await backend.callOps(endpoints.listOpsMessages, {
    params: { id: tickets[0].id },
  });
  expect(messages.map(message => message.body)).toEqual(bodies);

  await replyAsAgent(backend, tickets[0], 'We’re here.');
  await expect(page.getByLabel('Support: We’re here.')).toBeVisible();
});
