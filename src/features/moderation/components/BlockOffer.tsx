import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockUser, useProfile } from '#features/people';
import { ListRow } from '#shared/components';

interface BlockOfferProps {
  userId: string;
  onBlocked: () => void;
}

/** Renders nothing when a block already hides the member's profile. */
export function BlockOffer({ userId, onBlocked }: BlockOfferProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  const profile = useProfile({ userId });
  const { blockUser, isBlocking } = useBlockUser();
  if (!profile.isSuccess) return null;

  return (
    <ListRow
      icon="ban-outline"
      isDestructive
      label={t('sent.block', { name: profile.data.displayName })}
      description={t('sent.blockDescription')}
      disabled={isBlocking}
      onPress={async () => {
        if (await blockUser(profile.data)) onBlocked();
      }}
    />
  );
}
