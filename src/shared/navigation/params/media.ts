export type MediaParams = {
  PermissionExplanation: { permission: 'camera' | 'microphone' | 'photos' };
};
