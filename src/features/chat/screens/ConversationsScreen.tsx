import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  useDebouncedValue,
} from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { ConversationCard, ConversationListSkeleton } from '../components/ConversationCard';
import { useDirectConversations } from '../hooks/useDirectConversations';

export function ConversationsScreen({ navigation }: ScreenProps<'Conversations'>): ReactElement {
  const { t } = useTranslation('chat');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const query = useDirectConversations(searchText);
  const newMessageAction = {
    label: t('newMessage.title'),
    onPress: () => navigation.navigate('NewMessage'),
  };
  const emptyKey = searchText ? 'list.noMatch' : 'list.empty';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('list.title')}
          actions={<IconButton icon="create-outline" {...newMessageAction} />}
        />
      }
    >
      <View className="px-gutter pb-4 pt-1">
        <SearchField placeholder={t('list.search')} value={typedText} onChangeText={setTypedText} />
      </View>
      <PagedList
        query={query}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item }) => (
          <ConversationCard
            conversation={item}
            icon={<Avatar user={item.peer} size={48} />}
            title={item.peer.displayName}
            onPress={() => navigation.navigate('DirectChat', { userId: item.peer.id })}
          />
        )}
        skeleton={<ConversationListSkeleton />}
        empty={
          <EmptyState
            illustration={searchText ? 'search' : 'chat'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            action={newMessageAction}
          />
        }
      />
    </Screen>
  );
}
