// The content of a page that has no trip to show.
import { buildBrandMarkSvg } from '@evenfare/shared/design/brandMark';
import { html, type Html } from './html.ts';

export interface PageMessage {
  title: string;
  detail: string;
}

export const TRIP_ENDED_MESSAGE: PageMessage = {
  title: 'Trip ended',
  detail: 'The ride is over, or the rider has stopped sharing it.',
};

export const UNKNOWN_LINK_MESSAGE: PageMessage = {
  title: 'This link isn’t active',
  detail: 'It may be incomplete or turned off. Ask the rider for a new one.',
};

export function renderBrand(): Html {
  return html`<p class="brand">
    <span aria-hidden="true">${{ markup: buildBrandMarkSvg() }}</span>Evenfare
  </p>`;
}

export function renderMessage({ title, detail }: PageMessage): Html {
  return html`<main class="message">
    ${renderBrand()}
    <div role="alert">
      <h1>${title}</h1>
      <p class="muted">${detail}</p>
    </div>
  </main>`;
}
