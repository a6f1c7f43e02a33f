export type ComposerParams = {
  CreateMenu: undefined;
  Composer: { kind: 'reel' | 'post' | 'story' | 'voice' };
};
