import type { StreamMode } from '@afterglow/contract/streaming';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ensurePermissions } from '#features/media';
import { Avatar, Button, IconButton, Text } from '#shared/components';
import { getDevice } from '#shared/device';
import { useCurrentUser } from '#shared/session';
import { useAction } from '../../hooks/useAction';
import type { CameraPreview } from '../../hooks/useCameraPreview';
import { CAPTURE_PERMISSIONS } from '../../services/capture';
import { HostBackdrop } from '../HostBackdrop';

interface SetupPreviewProps {
  mode: StreamMode;
  preview: CameraPreview;
}

export function SetupPreview({ mode, preview }: SetupPreviewProps): ReactElement {
  const { t } = useTranslation('live');
  const { StreamView } = getDevice();
  const user = useCurrentUser();
  const { capture, isUnavailable } = preview;
  const flipAction = useAction(preview.flipCamera);
  const enableAction = useAction(async () => {
    if (await ensurePermissions(CAPTURE_PERMISSIONS.video)) preview.restart();
  });

  return (
    <View className="min-h-44 grow items-center justify-center gap-3 overflow-hidden rounded-sheet border border-glass bg-background p-4">
      <HostBackdrop hostId={user.id} />
      {capture ? (
        <>
          <StreamView
            stream={capture.stream}
            mirrored={capture.facing === 'user'}
            testID="camera-preview"
          />
          <IconButton
            icon="camera-reverse"
            label={t('room.flipCamera')}
            variant="scrim"
            className="absolute right-3 top-3"
            {...flipAction}
          />
        </>
      ) : (
        <>
          <Avatar user={user} size={88} ring="accent" />
          <Text variant="caption" color="secondary" className="max-w-64 text-center">
            {t(isUnavailable ? 'setup.cameraOff' : `setup.modeHint.${mode}`)}
          </Text>
          {isUnavailable && (
            <Button
              label={t('setup.turnOnCamera')}
              variant="glass"
              size="small"
              {...enableAction}
            />
          )}
        </>
      )}
    </View>
  );
}
