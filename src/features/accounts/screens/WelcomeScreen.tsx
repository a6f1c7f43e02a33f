import { MINIMUM_AGE } from '@afterglow/contract/accounts';
import { LEGAL_DOCUMENT_NAMES } from '@afterglow/contract/legal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, FieldError, Screen, Text, Touchable, Wordmark } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { useSession } from '#shared/session';
import { ProviderButtons } from '../components/ProviderButtons';
import { WelcomeArtwork } from '../components/WelcomeArtwork';

const COMPACT_WINDOW_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('accounts');
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isSessionExpired = useSession(state => state.isExpired);

  return (
    <Screen isScrollable isFullBleed hasGutter={false}>
      <View className="min-h-52 grow px-gutter" style={{ paddingTop: insets.top + 8 }}>
        <WelcomeArtwork />
        <Wordmark />
      </View>
      <View className="gap-2 px-gutter">
        <Text role="heading" variant={isCompact ? 'title' : 'display'} className="text-center">
          {t('welcome.title')}
        </Text>
        {!isCompact && (
          <Text color="secondary" className="max-w-80 self-center pb-2 text-center">
            {t('welcome.description')}
          </Text>
        )}
        <View className="items-center">
          {isSessionExpired && <FieldError message={t('welcome.sessionExpired')} />}
        </View>
        <Button
          label={t('welcome.continueWithEmail')}
          icon="mail"
          onPress={() => navigation.navigate('EmailEntry')}
        />
        <ProviderButtons />
        <Text variant="caption" color="muted" className="pt-2 text-center">
          {t('welcome.agreement', { age: MINIMUM_AGE })}
        </Text>
      </View>
      <View className="-mb-gutter flex-row flex-wrap justify-center">
        {LEGAL_DOCUMENT_NAMES.map(document => (
          <Touchable
            key={document}
            role="link"
            className="justify-center px-3"
            onPress={() => navigation.navigate('Legal', { document })}
          >
            <Text variant="label" color="accent">
              {t(`legal.${document}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}
