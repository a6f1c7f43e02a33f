import type { UserSummary } from '@afterglow/contract/accounts';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Avatar } from './Avatar';

const CONTENT_CLASS_NAME = 'flex-1 flex-row items-center gap-3 py-2';

interface UserRowProps {
  user: UserSummary;
  /** An extra line below the handle. */
  description?: string;
  /** Rendered outside the pressable area, so it can hold controls. */
  trailing?: ReactNode;
  className?: string;
  onPress?: () => void;
}

export function UserRow({
  user,
  description,
  trailing,
  className,
  onPress,
}: UserRowProps): ReactElement {
  const content = (
    <>
      <Avatar user={user} size={48} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} className="text-left">
          {user.displayName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          @{user.handle}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View className={clsx('flex-row items-center gap-2', className)}>
      {onPress ? (
        <Touchable onPress={() => onPress()} className={CONTENT_CLASS_NAME}>
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
