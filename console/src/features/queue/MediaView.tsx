import type { Media } from '@afterglow/contract/media';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';

export function MediaView({
  media,
  isBlurred,
}: {
  media: Media;
  isBlurred: boolean;
}): ReactElement {
  // A refetch can bring a newly signed URL, and changing `src` would restart playback.
  const [url, setUrl] = useState(media.url);
  if (!url) {
    return (
      <div className="flex flex-wrap items-center justify-between gap-2 rounded-lg bg-background-deep p-3 text-muted">
        This file couldn’t be loaded.
        <Button onClick={() => setUrl(media.url)}>Try again</Button>
      </div>
    );
  }

  const sourceProps = { src: url, onError: () => setUrl(null) };
  if (media.kind === 'audio') {
    return <audio {...sourceProps} controls aria-label="Voice recording" className="h-10 w-full" />;
  }
  const className = clsx('max-h-96 w-full object-contain', isBlurred && 'blur-2xl');
  return (
    <div inert={isBlurred} className="overflow-hidden rounded-lg bg-background-deep">
      {media.kind === 'video' ? (
        <video
          {...sourceProps}
          controls={!isBlurred}
          poster={media.posterUrl ?? undefined}
          aria-label="Attached video"
          className={className}
        />
      ) : (
        <a
          href={media.url ?? url}
          target="_blank"
          rel="noreferrer"
          className="block cursor-zoom-in !-outline-offset-2"
        >
          <img
            {...sourceProps}
            alt="Attached photo"
            width={media.width ?? undefined}
            height={media.height ?? undefined}
            className={className}
          />
        </a>
      )}
    </div>
  );
}
