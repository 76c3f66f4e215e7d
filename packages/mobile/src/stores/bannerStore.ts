// The temporary banners, newest first.
import type { Tone } from '../theme/tones.ts';
import { createRiderStore } from './createRiderStore.ts';

export interface BannerContent {
  /** A banner replaces an earlier one with the same id. Defaults to `title`. */
  id?: string;
  title: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Called when the banner appears on screen. */
  onShow?: () => void;
}

export type QueuedBanner = BannerContent & { id: string };

export const useBannerStore = createRiderStore<{ banners: QueuedBanner[] }>({
  banners: [],
});

export function dismissBanner(id: string): void {
  useBannerStore.setState(({ banners }) => ({
    banners: banners.filter(banner => banner.id !== id),
  }));
}

export function showBanner(content: BannerContent): void {
  const id = content.id ?? content.title;
  dismissBanner(id);
  useBannerStore.setState(({ banners }) => ({
    banners: [{ ...content, id }, ...banners],
  }));
}
