// The ways to get help, above the rider's conversations.
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { FlatList, View } from 'react-native';
import {
  ThreadRow,
  type ThreadSummary,
} from '../../components/support/ThreadRow.tsx';
import { ICONS_BY_TICKET_KIND } from '../../components/support/ticketIcons.ts';
import { Button } from '../../components/ui/Button.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { SectionLabel } from '../../components/ui/SectionLabel.tsx';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { REPORT_TITLES } from '../../helpers/supportLabels.ts';
import { useServerNow } from '../../hooks/useServerNow.ts';
import { useSupportThreads } from '../../hooks/useSupportThreads.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';

const REPORT_KINDS = ['issue', 'lost_item', 'safety'] as const;

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const styles = useStyles();
  const nowMs = useServerNow(60_000);
  const { threads, query } = useSupportThreads();

  function openThread({ id, hasTicket }: ThreadSummary) {
    navigation.navigate(
      'Chat',
      hasTicket ? { ticketId: id } : { threadId: id }
    );
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError)
      void query.fetchNextPage();
  }

  function renderListStatus() {
    if (query.isPending || query.isFetchingNextPage)
      return <LoadingState label="Loading conversations" />;
    if (query.isLoadingError || query.isFetchNextPageError) {
      return (
        <ErrorState
          title="We couldn’t load your conversations"
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      );
    }
    if (threads.length > 0) return null;
    return (
      <EmptyState
        icon={MessagesSquare}
        title="No messages"
        message="Your chats and reports will appear here. We answer day and night."
      />
    );
  }

  return (
    <Screen
      title="Support"
      isScrollable={false}
      footer={
        <Button
          label="Chat with us"
          icon={ICONS_BY_TICKET_KIND.chat}
          onPress={() => navigation.navigate('Chat')}
        />
      }
    >
      <FlatList
        data={threads}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            nowMs={nowMs}
            onPress={() => openThread(item)}
          />
        )}
        ListHeaderComponent={
          <>
            <View style={styles.reports}>
              {REPORT_KINDS.map(kind => (
                <SettingsRow
                  key={kind}
                  icon={ICONS_BY_TICKET_KIND[kind]}
                  label={REPORT_TITLES[kind]}
                  onPress={() => navigation.navigate('Report', { kind })}
                />
              ))}
            </View>
            {threads.length > 0 && <SectionLabel>Conversations</SectionLabel>}
          </>
        }
        ListFooterComponent={renderListStatus()}
        ListFooterComponentStyle={styles.status}
        onEndReached={handleEndReached}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  reports: { marginBottom: space.xl },
  status: { flexGrow: 1 },
}));
