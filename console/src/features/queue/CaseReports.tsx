import type { CaseDetail, CaseReport } from '@afterglow/contract/moderation';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Badge } from '../../components/Badge';
import { Section } from '../../components/Section';
import { Timestamp } from '../../components/Timestamp';
import { formatNumber, formatQuantity } from '../../format';
import { REASON_LABELS } from '../../labels';

function ReportRow({ report }: { report: CaseReport }): ReactElement {
  const { reporter, reason, note, createdAt } = report;
  const isAutomatic = reason === 'wordFilter';
  return (
    <li className="space-y-1 px-4 py-3">
      <div className="flex flex-wrap items-baseline gap-x-2">
        <span className="font-medium">{REASON_LABELS[reason]}</span>
        {reporter ? (
          <Link to={`/people/${reporter.id}`} className="link font-normal text-muted">
            @{reporter.handle}
          </Link>
        ) : (
          <span className="text-muted">{isAutomatic ? 'Automatic' : 'Deleted account'}</span>
        )}
        <span className="ml-auto text-xs text-muted">
          <Timestamp value={createdAt} />
        </span>
      </div>
      {note && (
        <p className="user-text text-secondary">{isAutomatic ? `Matched: ${note}` : note}</p>
      )}
    </li>
  );
}

export function CaseReports({ detail }: { detail: CaseDetail }): ReactElement {
  const { reports, reportCount, reasons } = detail;
  return (
    <Section
      title={formatQuantity(reportCount, 'report')}
      controls={
        reportCount > 1 &&
        reasons.map(counted => (
          <Badge key={counted.reason}>
            {REASON_LABELS[counted.reason]} · {formatNumber(counted.reportCount)}
          </Badge>
        ))
      }
    >
      <ul className="card divide-y">
        {reports.map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
        {reportCount > reports.length && (
          <li className="px-4 py-3 text-muted">
            And {formatNumber(reportCount - reports.length)} more.
          </li>
        )}
      </ul>
    </Section>
  );
}
