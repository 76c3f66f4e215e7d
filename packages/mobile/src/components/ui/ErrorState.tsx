// Replaces content that failed to load.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { EmptyState } from './EmptyState.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  useAnnouncement(message);
  return (
    <EmptyState
      icon={CloudOff}
      title={title}
      message={message}
      action={{ label: 'Try again', variant: 'secondary', onPress: onRetry }}
    />
  );
}
