import {
  ChartColumn,
  Funnel,
  Inbox,
  MessagesSquare,
  Radio,
  ReceiptText,
  ScrollText,
  Users,
  type LucideIcon,
} from 'lucide-react';
import type { BadgeCounts } from '@afterglow/contract/moderation';

export interface Destination {
  path: string;
  label: string;
  icon: LucideIcon;
  shortcut: string;
  badge?: keyof BadgeCounts;
}

export const DESTINATIONS: Destination[] = [
  { path: '/queue', label: 'Queue', icon: Inbox, shortcut: '1', badge: 'openCaseCount' },
  { path: '/lives', label: 'Lives', icon: Radio, shortcut: '2', badge: 'runningLiveCount' },
  { path: '/people', label: 'People', icon: Users, shortcut: '3' },
  { path: '/hubs', label: 'Hubs', icon: MessagesSquare, shortcut: '4' },
  {
    path: '/refunds',
    label: 'Refunds',
    icon: ReceiptText,
    shortcut: '5',
    badge: 'flaggedRefundCount',
  },
  { path: '/words', label: 'Word filter', icon: Funnel, shortcut: '6' },
  { path: '/overview', label: 'Overview', icon: ChartColumn, shortcut: '7' },
  { path: '/audit', label: 'Audit log', icon: ScrollText, shortcut: '8' },
];

export const COMMAND_MENU_KEYS = navigator.userAgent.includes('Mac') ? '⌘ K' : 'Ctrl K';
