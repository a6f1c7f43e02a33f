import type { PostKind } from '@afterglow/contract/posts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '#shared/components';
import type { PickedMedia } from '#shared/device';
import { getMaxItemCount } from '../services/draft';
import { listMediaSources, type MediaSource } from '../services/mediaSources';

const ILLUSTRATIONS = { reel: 'camera', post: 'posts', story: 'stories' } as const;

interface SourceStepProps {
  kind: Exclude<PostKind, 'voice'>;
  header: ReactNode;
  onPicked: (media: PickedMedia[]) => void;
}

export function SourceStep({ kind, header, onPicked }: SourceStepProps): ReactElement {
  const { t } = useTranslation('composer');
  // A picker can take seconds to copy a large video after it has closed.
  const picking = useMutation({
    mutationFn: (source: MediaSource) => source.onPress(),
    networkMode: 'always',
  });
  const footer = listMediaSources(kind, getMaxItemCount(kind), onPicked).map((source, index) => (
    <Button
      key={source.label}
      label={source.label}
      icon={source.icon}
      variant={index === 0 ? 'gradient' : 'glass'}
      disabled={picking.isPending}
      isLoading={picking.isPending && picking.variables.label === source.label}
      onPress={() => picking.mutate(source)}
    />
  ));
  return (
    <Screen isScrollable header={header} footer={footer}>
      <EmptyState
        illustration={ILLUSTRATIONS[kind]}
        title={t(`kinds.${kind}.prompt`)}
        message={t(`kinds.${kind}.details`)}
      />
    </Screen>
  );
}
