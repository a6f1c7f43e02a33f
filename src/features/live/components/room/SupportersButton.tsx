import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TopSupporters } from '#features/coins';
import { IconButton, Sheet, useSheet } from '#shared/components';
import { CONTROL_VARIANTS } from './surfaces';

export function SupportersButton({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  const sheet = useSheet();
  return (
    <>
      <IconButton
        icon="trophy"
        label={t('room.supporters')}
        variant={CONTROL_VARIANTS[session.mode]}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('room.supporters')}>
        <TopSupporters sessionId={session.id} />
      </Sheet>
    </>
  );
}
