// Settings of this device. They are kept after sign-out.
import type { ColorScheme } from '@evenfare/shared/design/colors';
import { createPersistedStore } from './createPersistedStore.ts';

type AppearancePreference = ColorScheme | 'system';

export const usePreferencesStore = createPersistedStore<{
  appearance: AppearancePreference;
}>({ appearance: 'system' }, { name: 'preferences', version: 1 });

export function setAppearance(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}
