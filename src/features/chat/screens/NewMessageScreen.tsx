import { discoverRoutes } from '@afterglow/contract/discover';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callApi } from '#shared/api';
import {
  EmptyState,
  QueryView,
  Screen,
  ScreenHeader,
  SearchField,
  SkeletonRows,
  useDebouncedValue,
  UserRow,
} from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { chatKeys } from '../services/chatCache';

/** The search for `@` alone lists the people whom the user follows. */
const FOLLOWED_PEOPLE_QUERY = '@';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>): ReactElement {
  const { t } = useTranslation('chat');
  const currentUser = useCurrentUser();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const query = useQuery({
    queryKey: chatKeys.recipients(searchText),
    queryFn: ({ signal }) =>
      callApi(
        discoverRoutes.search,
        { query: { q: searchText || FOLLOWED_PEOPLE_QUERY, type: 'people' } },
        { signal },
      ),
    select: ({ people }) => people.filter(person => person.id !== currentUser.id),
    placeholderData: keepPreviousData,
  });

  return (
    <Screen isScrollable header={<ScreenHeader title={t('newMessage.title')} />}>
      <View className="pb-3 pt-1">
        <SearchField
          autoFocus
          placeholder={t('newMessage.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {people =>
          people.length > 0 ? (
            people.map(person => (
              <UserRow
                key={person.id}
                user={person}
                onPress={() => navigation.replace('DirectChat', { userId: person.id })}
              />
            ))
          ) : (
            <EmptyState
              isCompact
              illustration="people"
              title={t(searchText ? 'newMessage.noMatch' : 'newMessage.prompt')}
              message={t('newMessage.hint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
