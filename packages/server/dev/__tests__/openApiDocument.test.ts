import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { buildOpenApiDocument } from '../openApiDocument.ts';

test('docs/openapi.json is current (regenerate it with `npm run openapi`)', () => {
  const committedDocument = JSON.parse(
    readFileSync('docs/openapi.json', 'utf8')
  );
  expect(committedDocument).toEqual(
    JSON.parse(JSON.stringify(buildOpenApiDocument()))
  );
});
