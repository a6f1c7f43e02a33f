import { chatRoutes } from '@afterglow/contract/chat';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { callApi } from '#shared/api';
import { Avatar, Text, Touchable, useDebouncedValue } from '#shared/components';
import { chatKeys } from '../services/chatCache';

interface MentionSuggestionsProps {
  conversationId: string;
  prefix: string;
  onSelect: (handle: string) => void;
}

export function MentionSuggestions({
  conversationId,
  prefix,
  onSelect,
}: MentionSuggestionsProps): ReactElement | null {
  const debouncedPrefix = useDebouncedValue(prefix);
  const { data } = useQuery({
    queryKey: chatKeys.mentions(conversationId, debouncedPrefix),
    queryFn: ({ signal }) =>
      callApi(
        chatRoutes.suggestMentions,
        { params: { id: conversationId }, query: { q: debouncedPrefix } },
        { signal },
      ),
    placeholderData: keepPreviousData,
  });
  if (!data?.items.length) return null;

  return (
    <ScrollView keyboardShouldPersistTaps="always" className="max-h-28 rounded-card bg-surface">
      {data.items.map(user => (
        <Touchable
          key={user.id}
          className="flex-row items-center gap-2 px-3"
          onPress={() => onSelect(user.handle)}
        >
          <Avatar user={user} size={28} />
          <Text variant="label" numberOfLines={1} className="shrink">
            {user.displayName}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
            @{user.handle}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
