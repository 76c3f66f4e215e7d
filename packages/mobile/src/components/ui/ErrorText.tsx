// An inline error. It renders nothing without a message.
import { AppText } from './AppText.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

export function ErrorText({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="detail" color="danger">
      {message}
    </AppText>
  );
}
