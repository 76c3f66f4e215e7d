// The fake provider's hosted form. Each test card is a link back to the app.
import { COLORS_BY_SCHEME, type Colors } from '@evenfare/shared/design/colors';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import escapeHtml from 'escape-html';
import { FAULTY_CARDS, WORKING_CARDS, type TestCard } from './testCards.ts';

const ICON_SHAPES_BY_KIND = {
  card: '<rect x="2" y="5" width="20" height="14" rx="3"/><path d="M2 10h20M6 15h3"/>',
  wallet:
    '<rect x="6" y="2" width="12" height="20" rx="3"/><path d="M11 18h2"/>',
};

function renderColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const STYLESHEET = `
  @font-face { font-family: Inter; src: url(payment-form/regular.ttf); }
  @font-face { font-family: Inter; src: url(payment-form/strong.ttf); font-weight: 600; }
  :root { color-scheme: light dark; ${renderColorVariables(COLORS_BY_SCHEME.light)} }
  @media (prefers-color-scheme: dark) {
    :root { ${renderColorVariables(COLORS_BY_SCHEME.dark)} }
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--canvas); color: var(--ink); font: 16px/22px Inter, system-ui, sans-serif; }
  main { display: grid; gap: 10px; max-width: 440px; margin: auto; padding: 20px; }
  h1 { font-size: 20px; line-height: 26px; font-weight: 600; }
  h2 { margin-top: 12px; color: var(--muted); font-size: 12px; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
  p, small { display: block; color: var(--muted); font-size: 14px; line-height: 20px; }
  a { color: inherit; text-decoration: none; }
  a:active { opacity: 0.7; }
  strong { font-weight: 600; }
  svg { flex: none; width: 40px; height: 40px; padding: 9px; border-radius: 10px; background: var(--inset);
    fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; }
  .card { display: flex; align-items: center; gap: 12px; padding: 10px 12px; border: 1px solid var(--rule); border-radius: 12px; }
  .card:hover, .working { border-color: var(--accent); }
  .working { background: var(--accentWash); }
  .working svg { background: var(--accentFill); color: var(--onFill); }
  .cancel { padding: 12px; color: var(--accent); font-weight: 500; text-align: center; }`;

export function renderFormPage(returnUrl: string, state: string): string {
  function buildReturnHref(token?: string): string {
    const url = new URL(returnUrl);
    url.searchParams.set('state', state);
    if (token) {
      url.searchParams.set('token', token);
    }
    return escapeHtml(url.href);
  }

  function renderCard(card: TestCard, className: string): string {
    return `<a class="${className}" href="${buildReturnHref(card.token)}">
      <svg viewBox="0 0 24 24" aria-hidden="true">${ICON_SHAPES_BY_KIND[card.summary.kind]}</svg>
      <span><strong>${formatPaymentMethod(card.summary)}</strong> <small>${card.description}</small></span>
    </a>`;
  }

  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test payment provider</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main aria-label="Test cards">
      <h1>Choose a test card</h1>
      <p>A real provider asks for card details here. No money moves.</p>
      ${WORKING_CARDS.map(card => renderCard(card, 'card working')).join('')}
      <h2>Cards that go wrong</h2>
      ${FAULTY_CARDS.map(card => renderCard(card, 'card')).join('')}
      <a class="cancel" href="${buildReturnHref()}">Return without adding</a>
    </main>
  </body>
</html>`;
}
