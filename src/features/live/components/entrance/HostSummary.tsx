import type { LiveSession } from '@afterglow/contract/live';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TopSupporters, useSessionGifts } from '#features/coins';
import { Button, Card, Icon, SectionLabel, Text, type IconName } from '#shared/components';
import { formatCount, formatDuration } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';
import { SessionPage } from './SessionPage';

interface StatisticProps {
  icon: IconName;
  label: string;
  /** Null while it is unknown. */
  value: string | null;
}

function Statistic({ icon, label, value }: StatisticProps): ReactElement {
  const displayedValue = value ?? '–';
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${displayedValue}`}
      className="grow basis-2/5 gap-1"
    >
      <Icon name={icon} size={18} color="accent" />
      <Text variant="title">{displayedValue}</Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

export function HostSummary({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const navigation = useAppNavigation();
  const { startedAt, endedAt, endReason, commentCount, viewerPeak } = session;
  const { data: gifts } = useSessionGifts(session.id);
  const wasInterrupted = endReason === 'disconnected' || endReason === 'moderation';

  return (
    <SessionPage
      session={session}
      title={t('summary.title')}
      message={wasInterrupted ? t(`summary.${endReason}`) : session.title}
      footer={
        <Button label={t('common:actions.done')} size="large" onPress={() => navigation.goBack()} />
      }
    >
      <View className="flex-row flex-wrap gap-3">
        <Statistic
          icon="time"
          label={t('summary.duration')}
          value={
            startedAt && endedAt ? formatDuration(differenceInSeconds(endedAt, startedAt)) : null
          }
        />
        <Statistic icon="people" label={t('summary.viewerPeak')} value={formatCount(viewerPeak)} />
        <Statistic
          icon="chatbubble"
          label={t('summary.comments')}
          value={commentCount === null ? null : formatCount(commentCount)}
        />
        <Statistic
          icon="gift"
          label={t('summary.gifts')}
          value={gifts ? formatCount(gifts.giftCount) : null}
        />
      </View>
      <Text variant="caption" color="muted" className="text-center">
        {t('summary.noCash')}
      </Text>
      {gifts && gifts.giftCount > 0 && (
        <View>
          <SectionLabel label={t('room.supporters')} />
          <TopSupporters sessionId={session.id} />
        </View>
      )}
    </SessionPage>
  );
}
