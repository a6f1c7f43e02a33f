import { countCharacters, normalizeText } from '@afterglow/contract/text';
import type { ReactElement } from 'react';
import { formatNumber } from '#shared/format';
import { Text } from '../primitives/Text';

interface CharacterCounterProps {
  text: string;
  maxCharacters: number;
}

export function CharacterCounter({ text, maxCharacters }: CharacterCounterProps): ReactElement {
  const characterCount = countCharacters(normalizeText(text));
  return (
    <Text variant="caption" color={characterCount > maxCharacters ? 'danger' : 'muted'}>
      {formatNumber(characterCount)}/{formatNumber(maxCharacters)}
    </Text>
  );
}
