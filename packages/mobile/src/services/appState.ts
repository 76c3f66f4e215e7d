import { AppState } from 'react-native';

export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Calls `listener` when the app returns to the foreground. */
export function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
