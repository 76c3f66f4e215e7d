// `npm run openapi`
import { writeFile } from 'node:fs/promises';
import { PROJECT_DIRECTORY } from '../src/config/environment.ts';
import { buildOpenApiDocument } from './openApiDocument.ts';

await writeFile(
  `${PROJECT_DIRECTORY}docs/openapi.json`,
  JSON.stringify(buildOpenApiDocument())
);
