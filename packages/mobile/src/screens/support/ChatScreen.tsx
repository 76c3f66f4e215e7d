// One support conversation. Messages are queued, so it also works offline.
import type { Ticket } from '@evenfare/shared/contract/support';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ChatComposer } from '../../components/support/ChatComposer.tsx';
import type { ChatEntry } from '../../components/support/MessageBubble.tsx';
import { MessageList } from '../../components/support/MessageList.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { formatTicketTitle } from '../../helpers/supportLabels.ts';
import { useChatMessages } from '../../hooks/useChatMessages.ts';
import { useChatThread, type ChatTarget } from '../../hooks/useChatThread.ts';
import { useServerNow } from '../../hooks/useServerNow.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';
import {
  removeQueuedMessage,
  setMessageRejection,
} from '../../stores/chatQueueStore.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { TripLinkField } from './TripLinkField.tsx';

function getStatusNote(ticket: Ticket | undefined, entries: ChatEntry[]) {
  if (!ticket || entries.some(entry => entry.isQueued)) return null;
  if (ticket.status === 'closed')
    return 'This conversation is closed. Send a message to reopen it.';
  if (entries.some(entry => entry.from === 'agent')) return null;
  return `We have your ${ticket.kind === 'chat' ? 'message' : 'report'} and will reply here.`;
}

function Conversation(target: ChatTarget) {
  const styles = useStyles();
  const nowMs = useServerNow(60_000);
  const thread = useChatThread(target);
  const { ticket, ticketId, rideId } = thread;
  const { entries, query } = useChatMessages(thread);
  const isNew = ticketId === null && entries.length === 0;

  function renderFooter() {
    if (query.isError && !query.data) {
      return (
        <ErrorState
          title="We couldn’t load this conversation"
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      );
    }
    if (entries.length > 0) {
      const note = getStatusNote(ticket, entries);
      return (
        note && (
          <AppText
            variant="detail"
            color="muted"
            align="center"
            style={styles.note}
          >
            {note}
          </AppText>
        )
      );
    }
    if (query.isLoading) return <LoadingState label="Loading messages" />;
    return (
      <EmptyState
        icon={MessageCircle}
        title="No messages"
        message="Tell us what you need. We’re here day and night."
      />
    );
  }

  return (
    <Screen
      title={formatTicketTitle(ticket?.kind ?? 'chat', ticket?.category)}
      isScrollable={false}
      footer={
        <ChatComposer
          value={thread.draft}
          onChangeText={thread.setDraft}
          onSend={thread.sendDraft}
        />
      }
    >
      <MessageList
        entries={entries}
        nowMs={nowMs}
        header={
          (isNew || rideId !== null) && (
            <TripLinkField
              rideId={rideId}
              placeholder="Link a trip (optional)"
              onChange={isNew ? thread.linkRide : undefined}
            />
          )
        }
        footer={renderFooter()}
        onRetry={messageId => setMessageRejection(messageId, null)}
        onDelete={removeQueuedMessage}
      />
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  // A reply's banner can point an open chat screen at another ticket.
  return <Conversation key={route.params?.ticketId} {...route.params} />;
}

const useStyles = createStylesHook(({ space }) => ({
  note: { marginVertical: space.md },
}));
