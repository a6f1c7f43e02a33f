import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { FeedName } from '#features/posts';
import {
  Icon,
  Logo,
  OptionGroup,
  Sheet,
  Text,
  Touchable,
  useSheet,
  type IconName,
} from '#shared/components';

const FEEDS: { value: FeedName; icon: IconName }[] = [
  { value: 'following', icon: 'people-outline' },
  { value: 'forYou', icon: 'compass-outline' },
];
// Below this window width, the longest title and the header's buttons leave no room for the logo.
const MIN_WIDTH_FOR_LOGO = 360;

export interface FeedPickerProps {
  feedName: FeedName;
  onSelect: (feedName: FeedName) => void;
}

/** Home's title, which names the current feed and opens a sheet to change it. */
export function FeedPicker({ feedName, onSelect }: FeedPickerProps): ReactElement {
  const { t } = useTranslation('home');
  const { width: windowWidth } = useWindowDimensions();
  const sheet = useSheet();
  const title = t(`${feedName}.title`);
  const options = FEEDS.map(feed => ({
    ...feed,
    label: t(`${feed.value}.title`),
    description: t(`${feed.value}.description`),
  }));

  function selectFeed(selectedFeedName: FeedName): void {
    onSelect(selectedFeedName);
    sheet.close();
  }

  return (
    <>
      <Touchable
        aria-label={t('feedPicker.label', { title })}
        className="max-w-full flex-row items-center gap-1.5 self-start"
        onPress={sheet.open}
      >
        {windowWidth >= MIN_WIDTH_FOR_LOGO && <Logo size={28} />}
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
          {title}
        </Text>
        <Icon name="chevron-down" size={16} color="accent" />
      </Touchable>
      <Sheet {...sheet.props} title={t('feedPicker.title')}>
        <OptionGroup
          label={t('feedPicker.title')}
          options={options}
          value={feedName}
          onChange={selectFeed}
        />
      </Sheet>
    </>
  );
}
