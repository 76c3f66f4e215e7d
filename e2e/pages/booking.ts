// Drives the booking flow as a rider does.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { convertToWallClock } from '@evenfare/shared/rules/localTime';
import { expect } from '@playwright/test';

export const OUTSIDE_COORDINATE = { lat: 35.68, lon: 139.76 };

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** `name` is "Pickup", "Stop 1", "Stop 2" or "Destination". */
export function getWaypointField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getPickupButton(page, label = '162 Market Street') {
  return page.getByRole('button', { name: `Pickup: ${label}` });
}

export function getVehicleCards(page) {
  return page.getByRole('radiogroup', { name: 'Cars' }).getByRole('radio');
}

export function getConfirmButton(page) {
  return page.getByRole('button', { name: /^Confirm/ });
}

export async function selectSearchResult(page, label) {
  await page
    .getByRole('group', { name: 'Search results' })
    .getByRole('button', { name: label })
    .first()
    .click();
}

/** Searches for `label` in one field of the route box, and picks that result. */
export async function fillWaypoint(page, fieldName, label) {
  const field = getWaypointField(page, fieldName);
  await field.click();
  await field.fill(label);
  await selectSearchResult(page, label);
}

export async function addStop(page, stopNumber, label) {
  await page.getByRole('button', { name: 'Add stop' }).click();
  await fillWaypoint(page, `Stop ${stopNumber}`, label);
}

/** Starts from Home, and first waits for the phone's position. */
export async function openRouteEntry(page) {
  await expect(
    page.getByRole('button', { name: /^Pickup: (?!Finding)/ })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Where to?' }).click();
}

/** Goes from Home to Vehicle choice, and waits for the fares. */
export async function openVehicleChoice(
  page,
  destination = 'Port Alden International Airport'
) {
  await openRouteEntry(page);
  await fillWaypoint(page, 'Destination', destination);
  await expect(getVehicleCards(page).first()).toBeVisible();
}

/** Enters `YYYY-MM-DDTHH:mm` in the open schedule picker. */
export async function enterPickupTime(page, wallClock) {
  const [date, time] = wallClock.split('T');
  await page.getByLabel('Pickup date').fill(date);
  await page.getByLabel('Pickup time', { exact: true }).fill(time);
}

/** Schedules the ride on Vehicle choice, by default at the suggested time. */
export async function schedulePickup(page, wallClock = null) {
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  if (wallClock) await enterPickupTime(page, wallClock);
  await page.getByRole('button', { name: 'Set pickup time' }).click();
}

/** Saves a method through the secure form, from Vehicle choice. */
export async function addPaymentMethod(page, name = 'Visa •••• 4242') {
  await page.getByRole('button', { name: 'Add a payment method' }).click();
  await page
    .frameLocator('[title="Secure payment form"]')
    .getByRole('link', { name })
    .click();
  await expect(
    page.getByRole('button', { name: `Pay with ${name}` })
  ).toBeVisible();
}

/** Drags the map upwards, starting above the sheet. */
export async function dragMap(page) {
  const x = page.viewportSize().width / 3;
  await expect(page.locator('[data-map-idle=true]')).toBeVisible();
  await page.mouse.move(x, 300);
  await page.mouse.down();
  await page.mouse.move(x + 60, 140, { steps: 4 });
  await page.mouse.up();
}

/** The demo town's wall-clock time `seconds` from now, as `YYYY-MM-DDTHH:mm`. */
export async function getWallClockAfter(backend, rider, seconds) {
  const { items } = await rider.callApi(endpoints.listAreas, {});
  const instant = await backend.getInstantAfter(seconds);
  return convertToWallClock(Date.parse(instant), items[0].utcOffsets);
}

export async function listOpenRides(rider) {
  const query = { scope: 'open' };
  return (await rider.callApi(endpoints.listRides, { query })).items;
}
