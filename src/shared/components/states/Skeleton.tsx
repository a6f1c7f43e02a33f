import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Pulse } from '../primitives/Pulse';

const SHAPE_CLASSES = { line: 'h-3 rounded-full', circle: 'rounded-full', block: 'rounded-card' };

/** One placeholder shape, sized by `className`. Render it inside a SkeletonGroup. */
export function Skeleton({
  shape = 'block',
  className,
  ...props
}: ViewProps & { shape?: keyof typeof SHAPE_CLASSES }): ReactElement {
  return <View className={clsx('bg-glass-strong', SHAPE_CLASSES[shape], className)} {...props} />;
}

/** Animates its shapes together and announces them as one loading indicator. */
export function SkeletonGroup(props: ViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('states.loading')} {...props} />
    </Pulse>
  );
}

/** The placeholder for a list of rows with an avatar and two lines. */
export function SkeletonRows({
  count = 6,
  className,
}: {
  count?: number;
  className?: string;
}): ReactElement {
  return (
    <SkeletonGroup className={className}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2">
          <Skeleton shape="circle" className="h-12 w-12" />
          <View className="flex-1 gap-2">
            <Skeleton shape="line" className={index % 2 === 0 ? 'w-1/2' : 'w-2/3'} />
            <Skeleton shape="line" className="w-1/3" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
