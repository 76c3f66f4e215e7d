// One conversation in the support list.
import type { Ticket } from '@evenfare/shared/contract/support';
import { formatDayAndTime } from '@evenfare/shared/format/dates';
import { getDeviceUtcOffsetMin } from '@evenfare/shared/format/time';
import { StyleSheet, View } from 'react-native';
import { formatTicketTitle } from '../../helpers/supportLabels.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { Badge } from '../ui/Badge.tsx';
import { IconCircle } from '../ui/IconCircle.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { ICONS_BY_TICKET_KIND } from './ticketIcons.ts';

const STATUS_SUFFIXES = {
  open: '',
  closed: ' · Closed',
  queued: ' · Waiting to send',
  rejected: ' · Not sent',
};

export interface ThreadSummary {
  /** The ticket id if `hasTicket`, else the id of the queued thread. */
  id: string;
  hasTicket: boolean;
  kind: Ticket['kind'];
  category: string | undefined;
  preview: string;
  at: string;
  status: keyof typeof STATUS_SUFFIXES;
  unreadCount: number;
}

interface ThreadRowProps {
  thread: ThreadSummary;
  nowMs: number;
  onPress: () => void;
}

export function ThreadRow({ thread, nowMs, onPress }: ThreadRowProps) {
  const styles = useStyles();
  const isUnread = thread.unreadCount > 0;
  const time = formatDayAndTime(
    thread.at,
    getDeviceUtcOffsetMin(thread.at),
    nowMs
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconCircle
        icon={ICONS_BY_TICKET_KIND[thread.kind]}
        tone={isUnread ? 'accent' : 'neutral'}
      />
      <View style={styles.description}>
        <View style={styles.titleRow}>
          <AppText variant={isUnread ? 'strong' : 'label'}>
            {formatTicketTitle(thread.kind, thread.category)}
          </AppText>
          {isUnread && (
            <Badge label={`${thread.unreadCount} new`} tone="accent" />
          )}
        </View>
        <AppText
          variant="detail"
          color={isUnread ? 'ink' : 'muted'}
          numberOfLines={2}
        >
          {thread.preview}
        </AppText>
        <AppText
          variant="caption"
          color={thread.status === 'rejected' ? 'danger' : 'muted'}
        >
          {time + STATUS_SUFFIXES[thread.status]}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.rule,
  },
  description: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
