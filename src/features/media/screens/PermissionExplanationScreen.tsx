import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScreenHeader, showErrorToast } from '#shared/components';
import { getDevice } from '#shared/device';
import type { ScreenProps } from '#shared/navigation';
import { useIsForeground } from '../hooks/useIsForeground';

const ILLUSTRATIONS = { camera: 'camera', microphone: 'microphone', photos: 'posts' } as const;

export function PermissionExplanationScreen({
  route,
  navigation,
}: ScreenProps<'PermissionExplanation'>): ReactElement {
  const { t } = useTranslation('media');
  const { permission } = route.params;
  const { permissions } = getDevice();
  const isForeground = useIsForeground();

  // Closes when the member returns from the system settings having allowed access.
  useEffect(() => {
    if (!isForeground) return;
    void permissions.check(permission).then(status => {
      if (status === 'granted' && navigation.isFocused()) navigation.goBack();
    });
  }, [isForeground, navigation, permission, permissions]);

  return (
    <Screen
      isScrollable
      header={<ScreenHeader leading="close" />}
      footer={
        <>
          <Button
            label={t('permissions.openSettings')}
            icon="settings-outline"
            size="large"
            onPress={() => permissions.openSettings().catch(showErrorToast)}
          />
          <Button
            label={t('permissions.notNow')}
            variant="plain"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        illustration={ILLUSTRATIONS[permission]}
        title={t(`permissions.${permission}.title`)}
        message={t(`permissions.${permission}.message`)}
      />
    </Screen>
  );
}
