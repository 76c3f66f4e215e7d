// Payment results share one banner, so each replaces that of the previous attempt.
import { showBanner, type BannerContent } from '../stores/bannerStore.ts';
import { showErrorBanner } from './errorBanner.ts';

const BANNER_ID = 'payment-result';

export function showPaymentBanner(content: BannerContent): void {
  showBanner({ ...content, id: BANNER_ID });
}

export function showPaymentError(title: string, error: unknown): void {
  showErrorBanner(title, error, BANNER_ID);
}
