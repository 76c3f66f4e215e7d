// The entry of `npm run build:web`.
import { buildFollowerPage } from './buildFollowerPage.ts';

await buildFollowerPage();
