// Payment results share one banner, so each replaces that of the previous attempt.
import { showBanner, type BannerContent } from '../stores/bannerStore.ts';
import { getErrorMessage } from './api/apiErrors.ts';

export function showPaymentBanner(content: BannerContent): void {
  showBanner({ ...content, id: 'payment-result' });
}

export function showPaymentError(title: string, error: unknown): void {
  showPaymentBanner({ title, detail: getErrorMessage(error), tone: 'danger' });
}
