import type { Ticket } from '@evenfare/shared/contract/support';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

export const ICONS_BY_TICKET_KIND: Record<Ticket['kind'], LucideIcon> = {
  chat: MessageCircle,
  issue: Flag,
  lost_item: Briefcase,
  safety: ShieldAlert,
};
