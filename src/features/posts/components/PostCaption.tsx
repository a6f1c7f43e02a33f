import { countCharacters } from '@afterglow/contract/text';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RichText, Text, Touchable } from '#shared/components';

// The length of a line on a wide phone, so that a collapsed caption really hides some text.
const CHARACTERS_PER_LINE = 55;

interface PostCaptionProps {
  caption: string;
  isOverMedia?: boolean;
  onExpandedChange?: (isExpanded: boolean) => void;
}

export function PostCaption({
  caption,
  isOverMedia = false,
  onExpandedChange,
}: PostCaptionProps): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [caption]);
  const collapsedLineCount = isOverMedia ? 2 : 3;
  const isLong =
    caption.split('\n').length > collapsedLineCount ||
    countCharacters(caption) > collapsedLineCount * CHARACTERS_PER_LINE;

  function toggleExpanded(): void {
    setIsExpanded(!isExpanded);
    onExpandedChange?.(!isExpanded);
  }

  return (
    <View>
      <RichText
        color={isOverMedia ? 'white' : 'foreground'}
        numberOfLines={isLong && !isExpanded ? collapsedLineCount : undefined}
      >
        {caption}
      </RichText>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          className="-my-2 justify-center self-start"
          onPress={toggleExpanded}
        >
          <Text variant="label" color={isOverMedia ? 'foreground' : 'muted'}>
            {t(isExpanded ? 'showLess' : 'common:actions.showMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** A caption over full-screen media. Expanded, it scrolls instead of covering the screen. */
export function OverlayCaption(props: Omit<PostCaptionProps, 'isOverMedia'>): ReactElement | null {
  if (!props.caption) return null;
  return (
    <ScrollView nestedScrollEnabled alwaysBounceVertical={false} className="max-h-60 grow-0">
      <View className="pb-2">
        <PostCaption {...props} isOverMedia />
      </View>
    </ScrollView>
  );
}
