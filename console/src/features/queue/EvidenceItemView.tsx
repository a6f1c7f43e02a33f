import type { EvidenceItem } from '@afterglow/contract/moderation';
import { clsx } from 'clsx';
import { Sparkles } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Timestamp } from '../../components/Timestamp';
import { CONTENT_LABELS } from '../../labels';
import { MediaView } from './MediaView';

interface EvidenceItemViewProps {
  item: EvidenceItem;
  isHighlighted: boolean;
  isBlurred: boolean;
}

export function EvidenceItemView({
  item,
  isHighlighted,
  isBlurred,
}: EvidenceItemViewProps): ReactElement {
  const { author, kind, text, media, isTarget, createdAt } = item;
  return (
    <li
      className={clsx(
        'flex gap-3 px-4',
        isTarget ? 'py-4' : 'py-2.5',
        isHighlighted && 'bg-surface-high',
      )}
    >
      {author ? (
        <Avatar user={author} />
      ) : (
        <Sparkles size={28} className="shrink-0 p-1 text-accent" />
      )}
      <div className="min-w-0 flex-1">
        <div className="flex flex-wrap items-center gap-x-2">
          {author ? (
            <Link
              to={`/people/${author.id}`}
              className="truncate rounded font-medium hover:text-accent"
            >
              <bdi>{author.displayName}</bdi>{' '}
              <span className="font-normal text-muted">@{author.handle}</span>
            </Link>
          ) : (
            <span className="font-medium">Wisp</span>
          )}
          <span className="mr-auto text-xs text-muted">
            {CONTENT_LABELS[kind]}
            {createdAt && (
              <>
                {' '}
                · <Timestamp value={createdAt} />
              </>
            )}
          </span>
          {isHighlighted && <Badge tone="danger">Reported</Badge>}
        </div>
        {text && (
          <p className={clsx('user-text', isTarget ? 'mt-1 text-base' : 'text-secondary')}>
            {text}
          </p>
        )}
        {media.length > 0 && (
          <div
            className={clsx(
              'mt-3 grid gap-2',
              media.length > 1 ? 'grid-cols-2' : 'grid-cols-1',
              !isTarget && 'max-w-64',
            )}
          >
            {media.map(file => (
              <MediaView key={file.id} media={file} isBlurred={isBlurred} />
            ))}
          </div>
        )}
      </div>
    </li>
  );
}
