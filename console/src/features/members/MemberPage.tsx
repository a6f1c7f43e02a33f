import { consoleRoutes, type MemberRecord } from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { usePagedRouteQuery, useRouteQuery } from '../../api/hooks';
import { Avatar } from '../../components/Avatar';
import { Page } from '../../components/Page';
import { PagedView } from '../../components/PagedView';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { AuditTimeline } from '../audit/AuditTimeline';
import { CaseList } from '../queue/CaseList';
import { MemberDetails } from './MemberDetails';
import { SuspensionButton } from './SuspensionButton';

const SECTION_PAGE_SIZE = 10;

function ProfileCard({ record }: { record: MemberRecord }): ReactElement {
  const { displayName, email, bio, suspensionReason } = record;
  return (
    <div className="card flex flex-col gap-3 p-6">
      <Avatar user={record} size={64} />
      <div>
        <h2 className="user-text font-display text-xl font-extrabold tracking-tight">
          {displayName}
        </h2>
        <p className="user-text text-muted">{email}</p>
      </div>
      {bio && <p className="user-text text-secondary">{bio}</p>}
      {suspensionReason && (
        <p className="user-text rounded-lg bg-danger-soft px-3 py-2 text-danger">
          {suspensionReason}
        </p>
      )}
      <MemberDetails record={record} />
    </div>
  );
}

export function MemberPage(): ReactElement {
  const { memberId: id = '' } = useParams();
  const member = useRouteQuery(consoleRoutes.getMemberRecord, { params: { id } });
  const cases = usePagedRouteQuery(consoleRoutes.listMemberCases, {
    params: { id },
    query: { limit: SECTION_PAGE_SIZE },
  });
  const history = usePagedRouteQuery(consoleRoutes.listAuditEntries, {
    query: { subjectId: id, limit: SECTION_PAGE_SIZE },
  });

  return (
    <Page
      title={member.data ? `@${member.data.handle}` : 'Member'}
      controls={member.data && <SuspensionButton key={id} member={member.data} />}
    >
      <QueryView query={member}>
        {record => (
          <div className="mx-auto grid w-full max-w-5xl grid-cols-1 items-start gap-8 p-6 md:grid-cols-[20rem_minmax(0,1fr)]">
            <ProfileCard record={record} />
            <div className="flex flex-col gap-8">
              <Section title="Cases">
                <PagedView query={cases} empty={<p className="text-muted">No cases to show.</p>}>
                  {items => (
                    <div className="rounded-xl border">
                      <CaseList cases={items} />
                    </div>
                  )}
                </PagedView>
              </Section>
              <Section title="Staff actions">
                <PagedView
                  query={history}
                  empty={<p className="text-muted">No staff action so far.</p>}
                >
                  {entries => <AuditTimeline entries={entries} />}
                </PagedView>
              </Section>
            </div>
          </div>
        )}
      </QueryView>
    </Page>
  );
}
