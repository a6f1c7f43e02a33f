import { consoleRoutes, type CaseDetail } from '@afterglow/contract/moderation';
import type { ReactElement, ReactNode } from 'react';
import { useRouteQuery } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { MemberLink } from '../../components/MemberLink';
import { QueryView } from '../../components/QueryView';
import { ScrollRegion } from '../../components/ScrollRegion';
import { Section } from '../../components/Section';
import { AuditTimeline } from '../audit/AuditTimeline';
import { LiveMonitor } from '../lives/LiveMonitor';
import { MemberDetails } from '../members/MemberDetails';
import { CaseActions } from './CaseActions';
import { CaseReports } from './CaseReports';
import { formatCaseTitle } from './caseText';
import { EvidenceSection } from './EvidenceSection';
import { QUEUE_REFRESH_MS } from './useQueue';

interface CasePanelProps {
  caseId: string;
  navigation: ReactNode;
  onDecided: () => void;
}

function CaseBody({ detail }: { detail: CaseDetail }): ReactElement {
  const { authorRecord, history, targetStatus, targetId } = detail;
  return (
    <ScrollRegion label="Case details" className="flex-1">
      <div className="grid min-h-full grid-cols-1 max-xl:content-start xl:grid-cols-[minmax(0,1fr)_16rem]">
        <div className="mx-auto flex w-full max-w-3xl flex-col gap-8 p-6">
          {targetStatus === 'running' && <LiveMonitor sessionId={targetId} />}
          <EvidenceSection detail={detail} />
          <CaseReports detail={detail} />
          {history.length > 0 && (
            <Section title="History">
              <AuditTimeline entries={history} />
            </Section>
          )}
        </div>
        <div className="p-6 max-xl:border-t xl:border-l">
          <Section title="Author’s record">
            {authorRecord ? (
              <>
                <MemberLink user={authorRecord} />
                <MemberDetails record={authorRecord} />
              </>
            ) : (
              <p className="text-muted">
                {detail.targetType === 'aiMessage'
                  ? 'Wisp wrote this reply. The rest of the conversation stays private.'
                  : 'The author’s account no longer exists.'}
              </p>
            )}
          </Section>
        </div>
      </div>
    </ScrollRegion>
  );
}

export function CasePanel({ caseId, navigation, onDecided }: CasePanelProps): ReactElement {
  const query = useRouteQuery(
    consoleRoutes.getCase,
    { params: { id: caseId } },
    { refetchInterval: QUEUE_REFRESH_MS },
  );
  const { data } = query;
  return (
    <article aria-label="Case" className="flex min-w-0 flex-1 flex-col">
      <header className="flex h-14 shrink-0 items-center gap-2 border-b pl-6 pr-4">
        {data && (
          <>
            <span className="tabular-nums text-muted">#{data.number}</span>
            <h1 className="truncate font-display text-base font-bold">{formatCaseTitle(data)}</h1>
            {data.state === 'open' && data.priority === 'urgent' && (
              <Badge tone="danger">Urgent</Badge>
            )}
          </>
        )}
        <div className="ml-auto flex">{navigation}</div>
      </header>
      <QueryView query={query}>
        {detail => (
          <>
            <CaseBody detail={detail} />
            <CaseActions detail={detail} onDecided={onDecided} />
          </>
        )}
      </QueryView>
    </article>
  );
}
