export const MODE_ICONS = { video: 'videocam', audio: 'mic' } as const;
export const AUDIENCE_ICONS = { video: 'eye', audio: 'headset' } as const;
