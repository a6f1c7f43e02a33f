import type { Story } from '@afterglow/contract/posts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { EdgeOverlay, OverlayCaption } from '#features/posts';
import { useAppNavigation } from '#shared/navigation';
import { useStoryGestures } from '../hooks/useStoryGestures';
import { useStorySequence } from '../hooks/useStorySequence';
import { markStorySeen } from '../services/storyViews';
import { StoryFooter } from './StoryFooter';
import { StoryHeader } from './StoryHeader';
import { StoryMedia } from './StoryMedia';
import { StoryProgress } from './StoryProgress';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

interface StoryPlayerProps {
  stories: Story[];
  initialIndex?: number;
  /** Called past the last story. By default the screen closes. */
  onNextAuthor?: () => void;
  /** Called before the first story. By default that story restarts. */
  onPreviousAuthor?: () => void;
}

export function StoryPlayer({
  stories,
  initialIndex = 0,
  onNextAuthor,
  onPreviousAuthor,
}: StoryPlayerProps): ReactElement {
  const { t } = useTranslation('stories');
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const progress = useSharedValue(0);
  const { index, setIndex } = useStorySequence(stories, initialIndex);
  const [restartCount, setRestartCount] = useState(0);
  const [isPausedByUser, setIsPausedByUser] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const story = stories[index];

  function closeViewer(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function changeAuthor(step: number): void {
    if (step > 0) (onNextAuthor ?? closeViewer)();
    else if (onPreviousAuthor) onPreviousAuthor();
    else setRestartCount(restartCount + 1);
  }

  function changeStory(step: number): void {
    if (stories[index + step]) setIndex(index + step);
    else changeAuthor(step);
  }

  const { panGesture, pressableProps, dragStyle, isHeld } = useStoryGestures({
    onTap: changeStory,
    onHorizontalSwipe: changeAuthor,
    onSwipeDown: closeViewer,
  });

  const handleStoryShown = useEffectEvent(() => (story ? markStorySeen(story) : changeAuthor(1)));
  useEffect(() => {
    if (isFocused) handleStoryShown();
  }, [story?.id, isFocused]);

  if (!story) return <View className="flex-1 bg-background-deep" />;
  // The next story comes first, so that it loads beneath the current one.
  const mountedMedia = [...(stories[index + 1]?.media ?? []), ...story.media];

  return (
    <View className="flex-1 select-none overflow-hidden bg-background-deep">
      <Animated.View style={[styles.frame, dragStyle]}>
        <GestureDetector gesture={panGesture}>
          <View collapsable={false} className="flex-1">
            <Pressable
              {...pressableProps}
              accessibilityRole="adjustable"
              aria-label={t('viewer.position', {
                name: story.author.displayName,
                position: index + 1,
                total: stories.length,
              })}
              aria-valuemin={1}
              aria-valuemax={stories.length}
              aria-valuenow={index + 1}
              accessibilityActions={ADJUST_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                changeStory(nativeEvent.actionName === 'increment' ? 1 : -1)
              }
              className="flex-1"
            />
            {mountedMedia.map(media => (
              <StoryMedia
                key={`${media.id}:${restartCount}`}
                media={media}
                isActive={story.media.includes(media)}
                isPaused={isHeld || isPausedByUser || isDialogOpen}
                progress={progress}
                onEnd={() => changeStory(1)}
              />
            ))}
          </View>
        </GestureDetector>
        <View
          pointerEvents="box-none"
          className="absolute inset-0"
          style={{ opacity: isHeld ? 0 : 1 }}
        >
          <EdgeOverlay edge="top">
            <StoryProgress storyCount={stories.length} currentIndex={index} progress={progress} />
            <StoryHeader
              story={story}
              isPaused={isPausedByUser}
              onTogglePause={() => setIsPausedByUser(!isPausedByUser)}
              onClose={closeViewer}
            />
          </EdgeOverlay>
          <EdgeOverlay edge="bottom" className="px-4">
            <OverlayCaption caption={story.caption} onExpandedChange={setIsPausedByUser} />
            <StoryFooter
              story={story}
              onDialogChange={setIsDialogOpen}
              onDeleted={() => stories.length === 1 && closeViewer()}
            />
          </EdgeOverlay>
        </View>
      </Animated.View>
    </View>
  );
}
