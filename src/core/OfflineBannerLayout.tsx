import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';

const BANNER_HEIGHT = 28;

/**
 * The banner enlarges the top inset instead of moving its children, because keyboard avoidance
 * assumes that a screen starts at the top of the window.
 */
export function OfflineBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('shell');
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: insets.top + BANNER_HEIGHT }),
    [insets, isOnline],
  );

  useEffect(() => {
    if (!isOnline) AccessibilityInfo.announceForAccessibility(t('offlineBanner'));
  }, [isOnline, t]);

  return (
    <View className="flex-1">
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {!isOnline && (
        <View
          role="status"
          className="absolute inset-x-0 top-0 flex-row items-center justify-center gap-2 bg-surface-highest"
          style={{ height: contentInsets.top, paddingTop: insets.top }}
        >
          <Icon name="cloud-offline-outline" size={16} />
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {t('offlineBanner')}
          </Text>
        </View>
      )}
    </View>
  );
}
