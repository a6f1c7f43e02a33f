import { normalizeTag } from '@afterglow/contract/text';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ParsedText from 'react-native-parsed-text';
import { getDevice } from '#shared/device';
import { colors, fonts } from '#shared/theme';
import { showErrorToast } from '../overlays/toastStore';
import { Text, type TextProps } from '../primitives/Text';
import {
  LITERAL_PREFIX_PATTERN,
  MENTION_PATTERN,
  TAG_PATTERN,
  URL_PATTERN,
} from './richTextPatterns';

const LINK_PROPS = {
  role: 'link',
  style: { color: colors.accent, fontFamily: fonts.bodyStrong },
} as const;

interface RichTextProps extends TextProps {
  children: string;
  /** Called when a tag or a mention opens a screen, for example to close an enclosing sheet. */
  onNavigate?: () => void;
}

/** User-written text whose tags, mentions and web addresses are links. */
export function RichText({ children, onNavigate, ...textProps }: RichTextProps): ReactElement {
  const navigation = useNavigation();

  function openTag(tag: string): void {
    onNavigate?.();
    navigation.dispatch(StackActions.push('TagPosts', { tag: normalizeTag(tag) }));
  }

  function openMention(mention: string): void {
    onNavigate?.();
    navigation.dispatch(
      StackActions.push('UserProfile', { handle: mention.slice(1).toLowerCase() }),
    );
  }

  function openUrl(url: string): void {
    getDevice().links.openUrl(url).catch(showErrorToast);
  }

  return (
    <Text {...textProps}>
      <ParsedText
        parse={[
          { pattern: URL_PATTERN, onPress: openUrl, ...LINK_PROPS },
          { pattern: LITERAL_PREFIX_PATTERN },
          { pattern: TAG_PATTERN, onPress: openTag, ...LINK_PROPS },
          { pattern: MENTION_PATTERN, onPress: openMention, ...LINK_PROPS },
        ]}
      >
        {children}
      </ParsedText>
    </Text>
  );
}
