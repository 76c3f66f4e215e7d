// Drives the booking flow as a rider does.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { convertToWallClock } from '@evenfare/shared/rules/localTime';
import { expect } from '@playwright/test';
import { clickButton, getTextField } from './app.ts';
import { chooseTestCard } from './payments.ts';

export const OUTSIDE_COORDINATE = { lat: 35.68, lon: 139.76 };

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
  const field = getTextField(page, fieldName);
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
  await clickButton(page, 'Schedule');
  if (wallClock) await enterPickupTime(page, wallClock);
  await page.getByRole('button', { name: 'Set pickup time' }).click();
}

/** Saves a method through the secure form, from Vehicle choice. */
export async function addPaymentMethod(page, name = 'Visa •••• 4242') {
  await page.getByRole('button', { name: 'Add a payment method' }).click();
  await chooseTestCard(page, name);
  await expect(
    page.getByRole('button', { name: `Pay with ${name}` })
  ).toBeVisible();
}

/** The demo town's wall-clock time `seconds` from now, as `YYYY-MM-DDTHH:mm`. */
export async function getWallClockAfter(backend, rider, seconds) {
  const { items } = await rider.callApi(endpoints.listAreas, {});
  const instant = await backend.getInstantAfter(seconds);
  return convertToWallClock(Date.parse(instant), items[0].utcOffsets);
}
