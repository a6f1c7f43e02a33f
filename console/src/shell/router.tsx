import { CONSOLE_PATH } from '@afterglow/contract/moderation';
import { createBrowserRouter, Navigate } from 'react-router';
import { AuditPage } from '../features/audit/AuditPage';
import { HubsPage } from '../features/hubs/HubsPage';
import { LivePage } from '../features/lives/LivePage';
import { LivesPage } from '../features/lives/LivesPage';
import { MemberPage } from '../features/members/MemberPage';
import { MembersPage } from '../features/members/MembersPage';
import { OverviewPage } from '../features/overview/OverviewPage';
import { QueuePage } from '../features/queue/QueuePage';
import { RefundsPage } from '../features/refunds/RefundsPage';
import { WordsPage } from '../features/words/WordsPage';
import { ErrorPage } from './ErrorPage';
import { Shell } from './Shell';

export const router = createBrowserRouter(
  [
    {
      Component: Shell,
      ErrorBoundary: ErrorPage,
      children: [
        { path: 'queue/:caseId?', Component: QueuePage },
        { path: 'lives', Component: LivesPage },
        { path: 'lives/:sessionId', Component: LivePage },
        { path: 'people', Component: MembersPage },
        { path: 'people/:memberId', Component: MemberPage },
        { path: 'hubs', Component: HubsPage },
        { path: 'refunds', Component: RefundsPage },
        { path: 'words', Component: WordsPage },
        { path: 'overview', Component: OverviewPage },
        { path: 'audit', Component: AuditPage },
        { path: '*', element: <Navigate to="/queue" replace /> },
      ],
    },
  ],
  { basename: CONSOLE_PATH },
);
