/** Controls are dark over a picture, and light over an audio room's dark page. */
export const CONTROL_VARIANTS = { video: 'scrim', audio: 'glass' } as const;
export const SURFACE_CLASSES = { video: 'bg-scrim', audio: 'bg-glass-strong' } as const;
