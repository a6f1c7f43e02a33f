import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { ROW_CLASS_NAME, RowLabel, type RowLabelProps } from './RowLabel';

interface ListRowProps extends RowLabelProps {
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  value,
  trailing,
  disabled,
  onPress,
  ...labelProps
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      <RowLabel {...labelProps} />
      {value ? (
        <Text color="secondary" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" size={16} color="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  );
}
