// The HTML document around a follower page's content.
import { buildBrandMarkSvg } from '@evenfare/shared/design/brandMark';
import {
  COLORS_BY_SCHEME,
  type ColorScheme,
} from '@evenfare/shared/design/colors';
import { buildCarSvg } from '@evenfare/shared/design/mapMarkers';
import type { FollowerAssets } from '../../config/followerBuild.ts';
import { html, type Html } from './html.ts';

function buildSvgDataUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function buildThemeRule(scheme: ColorScheme): string {
  const properties = {
    ...COLORS_BY_SCHEME[scheme],
    carImage: `url("${buildSvgDataUrl(buildCarSvg(scheme))}")`,
  };
  const declarations = Object.entries(properties).map(
    ([name, value]) => `--${name}:${value}`
  );
  return `:root{${declarations.join(';')}}`;
}

const FAVICON_URL = buildSvgDataUrl(buildBrandMarkSvg());
const THEME_STYLE: Html = {
  markup: `<style>${buildThemeRule('light')}@media (prefers-color-scheme:dark){${buildThemeRule('dark')}}</style>`,
};

export function renderDocument(assets: FollowerAssets, content: Html): string {
  const stylesheets = assets.stylesheetPaths.map(
    path => html`<link rel="stylesheet" href="${path}" />`
  );
  // The title and description are constant, because link previews store them.
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <meta name="description" content="Follow this Evenfare ride live." />
        <title>Shared trip · Evenfare</title>
        <link rel="icon" href="${FAVICON_URL}" />
        ${THEME_STYLE} ${stylesheets}
        <script type="module" src="${assets.scriptPath}"></script>
      </head>
      <body>
        ${content}
      </body>
    </html>`.markup;
}
