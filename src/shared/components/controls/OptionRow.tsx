import type { ReactElement } from 'react';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { ROW_CLASS_NAME, RowLabel, type RowLabelProps } from './RowLabel';

interface OptionRowProps extends RowLabelProps {
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  isSelected,
  disabled,
  onPress,
  ...labelProps
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      <RowLabel {...labelProps} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}
