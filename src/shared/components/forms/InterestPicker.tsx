import { INTERESTS, type Interest } from '@afterglow/contract/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INTEREST_ICONS } from '../content/interestIcons';
import { Chip } from '../controls/Chip';
import { triggerHaptic } from '../primitives/haptics';

interface InterestPickerProps {
  value: readonly Interest[];
  onChange: (interests: Interest[]) => void;
}

export function InterestPicker({ value, onChange }: InterestPickerProps): ReactElement {
  const { t } = useTranslation();

  function toggleInterest(interest: Interest): void {
    triggerHaptic('selection');
    onChange(
      value.includes(interest) ? value.filter(item => item !== interest) : [...value, interest],
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {INTERESTS.map(interest => (
        <Chip
          key={interest}
          label={t(`interests.${interest}`)}
          icon={INTEREST_ICONS[interest]}
          isSelected={value.includes(interest)}
          onPress={() => toggleInterest(interest)}
        />
      ))}
    </View>
  );
}
