// Formats amounts given in a currency's minor units.

// ISO 4217 exponents other than 2. Intl's own digit counts describe cash usage
// and differ between runtimes, so they cannot define a minor unit.
const CURRENCIES_BY_EXPONENT = new Map([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
]);

// Constructing a NumberFormat costs far more than using one.
const formatsByCurrency = new Map<string, Intl.NumberFormat>();

function getCurrencyExponent(currency: string): number {
  for (const [exponent, currencies] of CURRENCIES_BY_EXPONENT) {
    if (currencies.includes(currency)) return exponent;
  }
  return 2;
}

function getCurrencyFormat(currency: string): Intl.NumberFormat {
  let format = formatsByCurrency.get(currency);
  if (!format) {
    const exponent = getCurrencyExponent(currency);
    format = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
    formatsByCurrency.set(currency, format);
  }
  return format;
}

function convertToMajorUnits(amountCents: number, currency: string): number {
  return amountCents / 10 ** getCurrencyExponent(currency);
}

/** "$12.34", "CA$12.34", "¥1,234". */
export function formatMoney(amountCents: number, currency: string): string {
  return getCurrencyFormat(currency).format(
    convertToMajorUnits(amountCents, currency)
  );
}

/** "1234.50": no symbol or grouping, for spreadsheets. */
export function formatDecimalAmount(
  amountCents: number,
  currency: string
): string {
  return convertToMajorUnits(amountCents, currency).toFixed(
    getCurrencyExponent(currency)
  );
}

/** "$17.34", or "$12.34 and CA$5.00" for amounts in several currencies. */
export function formatMoneyTotal(
  amounts: readonly { amountCents: number; currency: string }[]
): string {
  const totalsByCurrency = new Map<string, number>();
  for (const { amountCents, currency } of amounts) {
    totalsByCurrency.set(
      currency,
      (totalsByCurrency.get(currency) ?? 0) + amountCents
    );
  }
  return Array.from(totalsByCurrency, ([currency, totalCents]) =>
    formatMoney(totalCents, currency)
  ).join(' and ');
}
