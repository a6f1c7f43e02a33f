function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createBoxPath(x: number, y: number, width: number, height: number, radius = 10): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}` +
    `${arc} ${radius} ${-radius}Z`
  );
}

/** SVG paths in a 160×128 view box, in drawing order. */
export interface IllustrationLayers {
  background?: string;
  outline?: string;
  foreground: string;
  detail?: string;
}

export const ILLUSTRATIONS = {
  posts: {
    background: createBoxPath(38, 32, 48, 56) + createBoxPath(90, 36, 34, 48),
    foreground: createBoxPath(52, 22, 56, 74, 12),
    detail: `M61 80l12-16 9 11 6-7 11 12${createCirclePath(92, 42, 5)}`,
  },
  people: {
    background: `${createCirclePath(104, 48, 12)}M82 90a22 24 0 0 1 44 0q0 4-4 4H86q-4 0-4-4Z`,
    foreground: `${createCirclePath(70, 40, 16)}M40 91a30 29 0 0 1 60 0q0 5-5 5H45q-5 0-5-5Z`,
    detail: 'M64 44q6 6 12 0',
  },
  search: {
    background: createBoxPath(84, 32, 44, 10, 5) + createBoxPath(92, 50, 30, 10, 5),
    outline: 'M92 74l20 20',
    foreground: createCirclePath(72, 54, 28),
    detail: 'M56 54a16 16 0 0 1 16-16',
  },
  chat: {
    background: 'M88 52h26q12 0 12 12v32l-12-8H88q-12 0-12-12V64q0-12 12-12Z',
    foreground: 'M52 24h38q14 0 14 14v20q0 14-14 14H54L38 84V38q0-14 14-14Z',
    detail: 'M54 42h34M54 55h20',
  },
  hubs: {
    background: createBoxPath(84, 22, 34, 34) + createBoxPath(44, 62, 34, 34),
    foreground: createBoxPath(44, 22, 34, 34) + createBoxPath(84, 62, 34, 34),
    detail: 'M54 41q7 8 14 0M101 72v14M94 79h14',
  },
  live: {
    outline:
      'M54 42a31 31 0 0 0 0 34M106 42a31 31 0 0 1 0 34M42 32a47 47 0 0 0 0 54M118 32a47 47 0 0 1 0 54',
    foreground: createCirclePath(80, 59, 20),
    detail: 'M76 52l11 7-11 7Z',
  },
  stories: {
    outline: 'M86 22a38 38 0 0 1 30 50M110 82a38 38 0 0 1-60 0M44 72a38 38 0 0 1 30-50',
    foreground: createCirclePath(80, 59, 27),
    detail: 'M80 45v15l9 6',
  },
  notifications: {
    background: createCirclePath(80, 87, 10),
    outline: 'M46 44q1-12 9-19M114 44q-1-12-9-19',
    foreground: 'M56 50a24 26 0 0 1 48 0q0 16 7 26 3 7-4 7H53q-7 0-4-7 7-10 7-26Z',
    detail: 'M68 50q0-12 10-14',
  },
  camera: {
    background: createBoxPath(62, 24, 36, 24, 8),
    foreground: createBoxPath(42, 36, 76, 58, 14),
    detail: `${createCirclePath(80, 65, 14)}M105 49h1`,
  },
  microphone: {
    outline: 'M54 58a26 26 0 0 0 52 0M80 85v11',
    foreground: createBoxPath(64, 18, 32, 56, 16),
    detail: 'M75 38h10M75 50h10',
  },
  gift: {
    outline: 'M80 42c-26 0-20-28-6-16q5 5 6 16c26 0 20-28 6-16q-5 5-6 16',
    foreground: createBoxPath(46, 42, 68, 18, 6) + createBoxPath(52, 63, 56, 33, 6),
    detail: 'M80 47v8M80 69v21',
  },
  lock: {
    outline: 'M63 50V39a17 17 0 0 1 34 0v11',
    foreground: createBoxPath(50, 48, 60, 48, 12),
    detail: `${createCirclePath(80, 67, 4)}M80 72v10`,
  },
  shield: {
    foreground: 'M80 20q14 10 31 11c2 34-8 54-31 66-23-12-33-32-31-66q17-1 31-11Z',
    detail: 'M68 58l9 9 16-19',
  },
  offline: {
    background: createCirclePath(106, 42, 17),
    foreground: 'M56 90a19 19 0 0 1-2-38 26 26 0 0 1 50 2 18 18 0 0 1 0 36Z',
    detail: 'M72 58l16 16M88 58L72 74',
  },
  error: {
    foreground: 'M71 28q9-14 18 0l29 52q7 15-9 15H51q-16 0-9-15Z',
    detail: 'M80 46v21M80 80v1',
  },
} satisfies Record<string, IllustrationLayers>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;
