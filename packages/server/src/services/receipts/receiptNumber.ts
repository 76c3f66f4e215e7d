// The trailing 12 hex digits of a version 4 UUID are all random.
const ID_SUFFIX_LENGTH = 12;

/** For example "20270310-3F9A1C7B22D0". Unlike a counter, it discloses no volume. */
export function buildReceiptNumber(rideId: string, isoDate: string): string {
  const idSuffix = rideId.slice(-ID_SUFFIX_LENGTH).toUpperCase();
  return `${isoDate.replaceAll('-', '')}-${idSuffix}`;
}
