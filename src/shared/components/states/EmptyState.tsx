import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../primitives/Text';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationPaths';

// In a shorter window, the large illustration pushes the action below the tab bar.
const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 660;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
  /** For a section or a sheet rather than a whole screen. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const isLarge = !isCompact && windowHeight >= MIN_HEIGHT_FOR_LARGE_ILLUSTRATION;
  return (
    <View
      className={clsx(
        'items-center justify-center gap-2 px-gutter',
        isLarge ? 'py-10' : 'py-4',
        !isCompact && 'grow',
      )}
    >
      <Illustration name={illustration} width={isLarge ? 160 : 104} />
      <Text role="heading" aria-level={2} variant="heading" className="pt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="w-full max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button size={isCompact ? 'small' : 'medium'} className="mt-3" {...action} />}
      {children}
    </View>
  );
}
