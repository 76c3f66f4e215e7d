import { createHmac } from 'node:crypto';
import type { Settings } from '../../config/settings.ts';

/** For values with so little entropy that a plain hash could be reversed. */
export function computeKeyedHash(settings: Settings, value: string): string {
  return createHmac('sha256', settings.codeHashSecret)
    .update(value)
    .digest('base64url');
}
