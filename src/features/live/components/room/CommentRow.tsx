import type { UserSummary } from '@afterglow/contract/accounts';
import type { LiveComment } from '@afterglow/contract/live';
import { clsx } from 'clsx';
import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Text, Touchable } from '#shared/components';

interface CommentRowProps {
  comment: LiveComment;
  /** Shown after the author's name. */
  roleLabel: string | null;
  isOverVideo: boolean;
  onPressUser: (user: UserSummary) => void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  roleLabel,
  isOverVideo,
  onPressUser,
}: CommentRowProps): ReactElement {
  const { author, text } = comment;
  // Rows are reused, so this one can show another comment by the time the finger lifts.
  const pressedAuthorRef = useRef<UserSummary | null>(null);

  function handlePress(): void {
    onPressUser(pressedAuthorRef.current ?? author);
    pressedAuthorRef.current = null;
  }

  return (
    <Touchable
      className={clsx(
        'mt-1 max-w-full flex-row items-start gap-2 self-start overflow-hidden rounded-card py-1 pl-1.5 pr-3',
        isOverVideo && 'bg-scrim',
      )}
      onPressIn={() => (pressedAuthorRef.current = author)}
      onPress={handlePress}
    >
      <View className="pt-1">
        <Avatar user={author} size={30} />
      </View>
      <View className="shrink">
        <Text
          variant="small"
          color={roleLabel ? 'accent' : 'secondary'}
          numberOfLines={1}
          className="text-left"
        >
          {roleLabel ? `${author.displayName} · ${roleLabel}` : author.displayName}
        </Text>
        <Text color="white">{text}</Text>
      </View>
    </Touchable>
  );
});
