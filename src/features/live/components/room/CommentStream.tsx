import type { UserSummary } from '@afterglow/contract/accounts';
import type { LiveComment } from '@afterglow/contract/live';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, Pressable, View } from 'react-native';
import { Button, Text } from '#shared/components';
import { useRoomStore } from '../../store/roomStore';
import { CommentRow } from './CommentRow';

const MIN_ROW_HEIGHT = 50;
const PAUSE_SCROLL_OFFSET = 16;

interface CommentStreamProps {
  hostId: string;
  isOverVideo: boolean;
  onPressUser: (user: UserSummary) => void;
}

/**
 * While it follows the room, the list holds only enough rows to overflow, keyed by index so that
 * they are reused. Scrolling back pauses it on the whole history.
 */
export function CommentStream({
  hostId,
  isOverVideo,
  onPressUser,
}: CommentStreamProps): ReactElement {
  const { t } = useTranslation('live');
  const listRef = useRef<FlatList<LiveComment>>(null);
  const comments = useRoomStore(state => state.comments);
  const [pausedComments, setPausedComments] = useState<LiveComment[] | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const rowCount = Math.ceil(listHeight / MIN_ROW_HEIGHT) + 1;

  function handleScroll(offset: number): void {
    setPausedComments(offset > PAUSE_SCROLL_OFFSET ? (pausedComments ?? comments) : null);
  }

  return (
    <View className="flex-1 justify-end">
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={Keyboard.dismiss}
      />
      <View
        className={clsx('ml-4 mr-14 flex-1 justify-end', isOverVideo && 'max-h-[42%]')}
        onLayout={event => setListHeight(event.nativeEvent.layout.height)}
      >
        {comments.length === 0 ? (
          <View className={clsx('self-start rounded-card px-3 py-2', isOverVideo && 'bg-scrim')}>
            <Text variant="caption" color={isOverVideo ? 'white' : 'muted'}>
              {t('comments.welcome')}
            </Text>
          </View>
        ) : (
          <FlatList
            ref={listRef}
            inverted
            testID="live-comments"
            data={pausedComments ?? comments.slice(0, rowCount)}
            keyExtractor={(_comment, index) => String(index)}
            showsVerticalScrollIndicator={false}
            onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
            renderItem={({ item }) => (
              <CommentRow
                comment={item}
                roleLabel={item.userId === hostId ? t('stage.host') : null}
                isOverVideo={isOverVideo}
                onPressUser={onPressUser}
              />
            )}
          />
        )}
      </View>
      {pausedComments && pausedComments !== comments && comments.length > 0 && (
        <Button
          label={t('comments.showNew')}
          icon="arrow-down"
          size="small"
          className="absolute bottom-0 self-center"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
        />
      )}
    </View>
  );
}
