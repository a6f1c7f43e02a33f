import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { QueryFallback, Screen, ScreenHeader, Spinner } from '#shared/components';

/** The loading, offline or error state of a screen that otherwise shows only media. */
export function FullScreenFallback({
  query,
}: Pick<ComponentProps<typeof QueryFallback>, 'query'>): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <QueryFallback
        query={query}
        skeleton={
          <View className="flex-1 items-center justify-center">
            <Spinner size="large" />
          </View>
        }
      />
    </Screen>
  );
}
