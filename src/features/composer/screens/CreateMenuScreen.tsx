import type { PostKind } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Gradient,
  Icon,
  Sheet,
  Text,
  Touchable,
  useSheetRoute,
  type IconName,
} from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import { navigate } from '#shared/navigation';
import { identityGradients } from '#shared/theme';

const KIND_ROWS: PostKind[][] = [
  ['reel', 'post'],
  ['story', 'voice'],
];

const KIND_ARTWORK: Record<PostKind, { icon: IconName; colors: readonly string[] }> = {
  reel: { icon: 'film', colors: identityGradients[2] },
  post: { icon: 'images', colors: identityGradients[0] },
  story: { icon: 'time', colors: identityGradients[3] },
  voice: { icon: 'mic', colors: identityGradients[1] },
};

const ICON_FRAME_CLASS_NAME = 'h-11 w-11 items-center justify-center overflow-hidden rounded-field';

export function CreateMenuScreen(): ReactElement {
  const { t } = useTranslation('composer');
  const isOnline = useIsOnline();
  const sheet = useSheetRoute();

  function renderKind(kind: PostKind): ReactElement {
    return (
      <Card
        key={kind}
        className="flex-1"
        onPress={() => sheet.closeAndRun(() => navigate('Composer', { kind }))}
      >
        <View className={ICON_FRAME_CLASS_NAME}>
          <Gradient colors={KIND_ARTWORK[kind].colors} />
          <Icon name={KIND_ARTWORK[kind].icon} size={22} color="onAccent" />
        </View>
        <Text variant="bodyStrong" className="pt-3">
          {t(`kinds.${kind}.name`)}
        </Text>
        <Text variant="caption" color="muted">
          {t(`kinds.${kind}.summary`)}
        </Text>
      </Card>
    );
  }

  return (
    <Sheet {...sheet.props} title={t('menu.title')}>
      <View className="gap-3 pb-2">
        {KIND_ROWS.map(kinds => (
          <View key={kinds.join()} className="flex-row gap-3">
            {kinds.map(renderKind)}
          </View>
        ))}
        <Touchable
          disabled={!isOnline}
          className="flex-row items-center gap-3 rounded-card bg-glass p-4"
          onPress={() => sheet.closeAndRun(() => navigate('GoLive'))}
        >
          <View className={`${ICON_FRAME_CLASS_NAME} bg-live-soft`}>
            <Icon name="radio" size={22} color="live" />
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong">{t('menu.goLive')}</Text>
            <Text variant="caption" color="muted">
              {t('menu.goLiveSummary')}
            </Text>
          </View>
          <Icon name="chevron-forward" size={16} color="muted" />
        </Touchable>
        {!isOnline && (
          <Text variant="caption" color="muted" className="text-center">
            {t('menu.goLiveOffline')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
