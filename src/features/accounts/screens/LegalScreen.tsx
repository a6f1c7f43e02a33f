import { getLegalDocument, type LegalSection } from '@afterglow/contract/legal';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView, Screen, ScreenHeader, Skeleton, SkeletonGroup, Text } from '#shared/components';
import { formatDate } from '#shared/format';
import { getLanguage } from '#shared/i18n';
import type { ScreenProps } from '#shared/navigation';
import { useServerConfig } from '#shared/query';

const SKELETON = (
  <SkeletonGroup className="gap-4 pt-2">
    <Skeleton shape="block" className="h-8 w-48" />
    <Skeleton shape="block" className="h-20" />
    <Skeleton shape="block" className="h-40" />
  </SkeletonGroup>
);

function Section({ heading, paragraphs, items = [] }: LegalSection): ReactElement {
  return (
    <View className="gap-2 pt-4">
      <Text role="heading" aria-level={2} variant="heading">
        {heading}
      </Text>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} selectable color="secondary">
          {paragraph}
        </Text>
      ))}
      {items.map(item => (
        <View key={item} className="flex-row gap-3">
          <View className="mt-2 size-1.5 rounded-full bg-accent" />
          <Text selectable color="secondary" className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation('accounts');
  const configQuery = useServerConfig();

  return (
    <Screen isScrollable header={<ScreenHeader />}>
      <QueryView query={configQuery} skeleton={SKELETON}>
        {({ operator }) => {
          const document = getLegalDocument(route.params.document, getLanguage(), operator);
          return (
            // Focusable, so that a hardware keyboard can scroll it.
            <View role="article" tabIndex={0} className="gap-2">
              <Text role="heading" variant="title">
                {document.title}
              </Text>
              <Text variant="caption" color="muted">
                {t('legal.updatedOn', { date: formatDate(parseISO(document.updatedOn)) })}
              </Text>
              <Text selectable>{document.summary}</Text>
              {document.sections.map(section => (
                <Section key={section.heading} {...section} />
              ))}
            </View>
          );
        }}
      </QueryView>
    </Screen>
  );
}
