import { showBanner } from '../stores/bannerStore.ts';
import { getErrorMessage } from './api/apiErrors.ts';

export function showErrorBanner(
  title: string,
  error: unknown,
  id?: string
): void {
  showBanner({ id, title, detail: getErrorMessage(error), tone: 'danger' });
}
