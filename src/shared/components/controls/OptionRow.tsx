import type { ReactElement } from 'react';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { ROW_CLASS_NAME, RowLabel, type RowLabelProps } from './RowLabel';

interface OptionRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, onPress, ...labelProps }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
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
