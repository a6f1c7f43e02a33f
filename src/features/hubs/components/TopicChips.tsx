import { TOPICS, type Topic } from '@afterglow/contract/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, TOPIC_ICONS } from '#shared/components';

interface TopicChipsProps {
  /** Makes the chips radio buttons. Null selects none of them. */
  selectedTopic?: Topic | null;
  onSelect: (topic: Topic) => void;
}

export function TopicChips({ selectedTopic, onSelect }: TopicChipsProps): ReactElement[] {
  const { t } = useTranslation();
  const isChoice = selectedTopic !== undefined;
  return TOPICS.map(topic => (
    <Chip
      key={topic}
      role={isChoice ? 'radio' : 'button'}
      label={t(`topics.${topic}`)}
      icon={TOPIC_ICONS[topic]}
      isSelected={isChoice ? topic === selectedTopic : undefined}
      onPress={() => onSelect(topic)}
    />
  ));
}
