// A conversation, scrolled to its newest message.
import { formatDayAndTime } from '@evenfare/shared/format/dates';
import { getDeviceUtcOffsetMin } from '@evenfare/shared/format/time';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { useAnnouncement } from '../ui/useAnnouncement.ts';
import {
  MessageBubble,
  type ChatEntry,
  type RejectedMessageActions,
} from './MessageBubble.tsx';

const TIMESTAMP_GAP_MS = 10 * 60_000;

interface MessageListProps extends RejectedMessageActions {
  entries: ChatEntry[];
  nowMs: number;
  header: ReactNode;
  footer: ReactNode;
}

function needsTimestamp(
  entry: ChatEntry,
  previousEntry: ChatEntry | undefined
) {
  return (
    !previousEntry ||
    Date.parse(entry.at) - Date.parse(previousEntry.at) > TIMESTAMP_GAP_MS
  );
}

export function MessageList({
  entries,
  nowMs,
  header,
  footer,
  ...actions
}: MessageListProps) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const lastEntry = entries.at(-1);
  useAnnouncement(lastEntry?.from === 'agent' ? lastEntry.body : null);

  // The layout changes when the keyboard opens or the composer grows.
  function scrollToNewest() {
    if (lastEntry) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToNewest}
      onLayout={scrollToNewest}
      contentContainerStyle={styles.content}
    >
      {header}
      {entries.map((entry, index) => (
        <Fragment key={entry.key}>
          {needsTimestamp(entry, entries[index - 1]) && (
            <AppText
              variant="caption"
              color="muted"
              align="center"
              style={styles.timestamp}
            >
              {formatDayAndTime(
                entry.at,
                getDeviceUtcOffsetMin(entry.at),
                nowMs
              )}
            </AppText>
          )}
          <MessageBubble entry={entry} {...actions} />
        </Fragment>
      ))}
      {footer}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  content: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  timestamp: { marginTop: space.md, marginBottom: space.xs },
}));
