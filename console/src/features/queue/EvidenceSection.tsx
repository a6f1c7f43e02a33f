import type { CaseDetail, CaseReason, Evidence } from '@afterglow/contract/moderation';
import { Eye, EyeOff } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Timestamp } from '../../components/Timestamp';
import { EvidenceItemView } from './EvidenceItemView';

/** Media reported for these reasons starts blurred, so that a moderator chooses when to look. */
const GRAPHIC_REASONS: CaseReason[] = ['childSafety', 'sexualContent', 'violence', 'selfHarm'];

function TargetStatusBadge({ detail }: { detail: CaseDetail }): ReactElement | null {
  switch (detail.targetStatus) {
    case 'removed':
      return <Badge tone="danger">{detail.targetType === 'hub' ? 'Closed' : 'Hidden'}</Badge>;
    case 'deleted':
      return <Badge tone="accent">Deleted since the report</Badge>;
    case 'ended':
      return <Badge>Ended</Badge>;
    default:
      return null;
  }
}

function describeLocation({ targetType }: CaseDetail, { hubName }: Evidence): string | null {
  if (hubName) return `In the hub ${hubName}`;
  return targetType === 'message' ? 'In a direct chat. The rest of it stays private.' : null;
}

export function EvidenceSection({ detail }: { detail: CaseDetail }): ReactElement {
  const { evidence: versions, reasons, state } = detail;
  const [versionIndex, setVersionIndex] = useState(0);
  const [isBlurred, setIsBlurred] = useState(
    reasons.some(({ reason }) => GRAPHIC_REASONS.includes(reason)),
  );
  const evidence = versions[versionIndex] ?? versions[0];
  const location = evidence && describeLocation(detail, evidence);

  const controls = (
    <>
      <TargetStatusBadge detail={detail} />
      {evidence?.items.some(item => item.media.some(media => media.kind !== 'audio')) && (
        <Button
          variant="plain"
          className="-my-2"
          icon={isBlurred ? Eye : EyeOff}
          shortcut="b"
          onClick={() => setIsBlurred(!isBlurred)}
        >
          {isBlurred ? 'Show media' : 'Blur media'}
        </Button>
      )}
    </>
  );

  return (
    <Section title={state === 'open' ? 'Content as reported' : 'Content now'} controls={controls}>
      {evidence && versions.length > 1 && (
        <div className="flex flex-wrap items-center justify-between gap-2 rounded-xl bg-accent-soft py-2 pl-4 pr-2">
          <p>
            It changed between reports. This copy: <Timestamp value={evidence.capturedAt} />.
          </p>
          <SegmentedControl
            label="Version"
            options={versions.map((_version, index) => ({
              value: String(index),
              label: `Copy ${index + 1}`,
            }))}
            value={String(versionIndex)}
            onChange={value => setVersionIndex(Number(value))}
          />
        </div>
      )}
      <div className="card overflow-hidden">
        {location && <p className="user-text border-b px-4 py-2 text-xs text-muted">{location}</p>}
        {evidence ? (
          <ol>
            {evidence.items.map((item, index) => (
              <EvidenceItemView
                key={index}
                item={item}
                isHighlighted={item.isTarget && evidence.items.length > 1}
                isBlurred={isBlurred}
              />
            ))}
          </ol>
        ) : (
          <p className="p-4 text-muted">The copy was erased when the case was decided.</p>
        )}
      </div>
    </Section>
  );
}
