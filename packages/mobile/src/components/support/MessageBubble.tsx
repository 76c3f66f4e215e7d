import type { Message } from '@evenfare/shared/contract/support';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { ErrorText } from '../ui/ErrorText.tsx';
import { TextButton } from '../ui/TextButton.tsx';

export interface ChatEntry extends Omit<Message, 'ticketId'> {
  key: string;
  isQueued?: boolean;
  /** Why the server rejected a queued message. */
  rejection?: string | null;
}

export interface RejectedMessageActions {
  onRetry: (messageId: string) => void;
  onDelete: (messageId: string) => void;
}

export function MessageBubble({
  entry,
  onRetry,
  onDelete,
}: RejectedMessageActions & { entry: ChatEntry }) {
  const styles = useStyles();
  const isOwn = entry.from === 'rider';
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View
        accessible
        role="group"
        aria-label={`${isOwn ? 'You' : 'Support'}: ${entry.body}`}
        style={[styles.bubble, isOwn && styles.ownBubble]}
      >
        <AppText selectable color={isOwn ? 'onFill' : 'ink'}>
          {entry.body}
        </AppText>
      </View>
      {entry.isQueued && !entry.rejection && (
        <AppText variant="caption" color="muted">
          Waiting to send
        </AppText>
      )}
      {entry.rejection ? (
        <>
          <ErrorText message={`Not sent. ${entry.rejection}`} />
          <View style={styles.actions}>
            <TextButton
              isCompact
              tone="danger"
              label="Delete"
              onPress={() => onDelete(entry.id)}
            />
            <TextButton
              isCompact
              label="Try again"
              onPress={() => onRetry(entry.id)}
            />
          </View>
        </>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  message: { maxWidth: '84%', alignSelf: 'flex-start', gap: space.xs },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.floating,
    backgroundColor: colors.inset,
  },
  ownBubble: { backgroundColor: colors.accentFill },
  actions: { flexDirection: 'row', gap: space.xl },
}));
