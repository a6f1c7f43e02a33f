import { MOODS, type Mood } from '@afterglow/contract/companion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip, OptionGroup, Sheet, useSheet, type IconName } from '#shared/components';
import { useDraftStore } from '../store/draftStore';

const MOOD_ICONS: Record<Mood | 'none', IconName> = {
  great: 'sunny-outline',
  okay: 'partly-sunny-outline',
  low: 'rainy-outline',
  stressed: 'thunderstorm-outline',
  angry: 'flame-outline',
  none: 'happy-outline',
};
const SUGGESTION_KEYS = ['first', 'second', 'third'] as const;

/** The mood chip, then suggestions for that mood unless `onSuggestionPress` is omitted. */
export function PromptChips({
  onSuggestionPress,
}: {
  onSuggestionPress?: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation('companion');
  const mood = useDraftStore(state => state.mood ?? 'none');
  const moodSheet = useSheet();
  const moodOptions = [...MOODS, 'none' as const].map(value => ({
    value,
    label: t(`moods.${value}`),
    icon: MOOD_ICONS[value],
  }));
  const suggestions = SUGGESTION_KEYS.map(key => t(`suggestions.${mood}.${key}`));

  function selectMood(value: Mood | 'none'): void {
    useDraftStore.setState({ mood: value === 'none' ? null : value });
    moodSheet.close();
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-gutter"
        contentContainerClassName="gap-2 px-gutter"
      >
        <Chip
          role="button"
          aria-checked={undefined}
          isSelected={mood !== 'none'}
          icon={MOOD_ICONS[mood]}
          label={mood === 'none' ? t('addMood') : t('moodLabel', { mood: t(`moods.${mood}`) })}
          onPress={moodSheet.open}
        />
        {onSuggestionPress &&
          suggestions.map(text => (
            <Chip key={text} label={text} onPress={() => onSuggestionPress(text)} />
          ))}
      </ScrollView>
      <Sheet {...moodSheet.props} title={t('moodQuestion')}>
        <OptionGroup
          label={t('moodQuestion')}
          options={moodOptions}
          value={mood}
          onChange={selectMood}
        />
      </Sheet>
    </>
  );
}
