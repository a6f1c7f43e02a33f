import type { MessageReaction } from '@afterglow/contract/chat';
import type { HubFields } from '@afterglow/contract/hubs';
import type { LiveSetup } from '@afterglow/contract/live';
import { createPlanetPoster, createTilePoster, INKS, PALETTES } from '../artwork';
import type { PersonKey } from './people';
import type { SampleMedia, SampleReport } from './postTypes';

interface MessageOptions {
  media?: SampleMedia;
  isPinned?: boolean;
  quotesPrevious?: boolean;
  reactions?: [emoji: MessageReaction, ...people: PersonKey[]][];
  report?: SampleReport;
}

export type SampleMessage = [
  author: PersonKey,
  ageMinutes: number,
  body: string,
  options?: MessageOptions,
];

export interface SampleConversation {
  key: string;
  /** The first member creates the conversation. */
  members: [PersonKey, PersonKey, ...PersonKey[]];
  messages: SampleMessage[];
}

export interface SampleHub extends SampleConversation {
  fields: HubFields;
  /** Hosted by the owner. */
  scheduledLive?: Pick<LiveSetup, 'title' | 'mode'> & { startsInDays: number };
}

export const HUBS: SampleHub[] = [
  {
    key: 'demos',
    fields: {
      name: 'Half-Finished Songs',
      topic: 'music',
      description: 'Demos, loops and voice memos. Nothing here is done, and that’s the point.',
      rules: 'Say what you liked before what you’d change.\nAsk before you sample anyone.',
    },
    members: ['teo', 'imani', 'noor', 'rafa', 'kenji', 'wren', 'dex'],
    scheduledLive: { title: 'Demo night: bring 30 seconds', mode: 'audio', startsInDays: 1 },
    messages: [
      [
        'teo',
        1500,
        'Demo night is every week. Bring 30 seconds of anything.',
        { isPinned: true, reactions: [['🔥', 'rafa', 'noor', 'wren']] },
      ],
      ['rafa', 1440, 'Does it count if there’s a seagull on the recording?'],
      [
        'teo',
        1432,
        'The seagull gets a writing credit.',
        { quotesPrevious: true, reactions: [['😂', 'rafa', 'imani', 'kenji']] },
      ],
      ['wren', 190, 'how do you all know when a song is finished'],
      ['kenji', 182, 'Same as a drawing. The deadline tells you.'],
      ['noor', 34, 'Tried the bridge on kalimba. Too sweet?'],
      [
        'noor',
        33,
        '',
        {
          media: {
            tune: { instrument: 'kalimba', progression: 'wistful', beatsPerMinute: 80 },
            durationSec: 12,
          },
          reactions: [
            ['❤️', 'teo', 'imani', 'rafa'],
            ['🔥', 'wren', 'kenji'],
          ],
        },
      ],
      ['imani', 21, 'Just sweet enough. I’ve had it on loop in the studio'],
      [
        'teo',
        12,
        'That’s the missing piece. @noor.faraway will you open tomorrow?',
        { reactions: [['👍', 'noor', 'rafa']] },
      ],
      ['noor', 8, 'Only if the seagull does backing vocals'],
    ],
  },
  {
    key: 'prints',
    fields: {
      name: 'Inky Fingers Society',
      topic: 'art',
      description:
        'Prints, sketchbooks and honest feedback for people who draw every day, or mean to.',
      rules: 'Post your own work.\nCritique only when asked.\nNo selling in the chat.',
    },
    members: ['imani', 'kenji', 'dex', 'margaux', 'solveig', 'wren', 'odile', 'noor'],
    scheduledLive: {
      title: 'Printing a poster from start to finish',
      mode: 'video',
      startsInDays: 2,
    },
    messages: [
      [
        'imani',
        2900,
        'This week’s prompt: five colours, no outlines.',
        { isPinned: true, reactions: [['👍', 'kenji', 'dex', 'solveig']] },
      ],
      ['odile', 2750, 'Does the paper count as a colour? I should like to know before I cheat.'],
      ['imani', 2741, 'It does, and I admire the honesty.', { quotesPrevious: true }],
      [
        'dex',
        420,
        'My entry. Critique welcome.',
        {
          media: { photo: createTilePoster(INKS.forest, 4) },
          reactions: [['🔥', 'imani', 'wren']],
        },
      ],
      [
        'kenji',
        395,
        'The yellow does a lot of work. I’d give it one more quiet tile to rest against.',
      ],
      [
        'dex',
        140,
        'PRINT SALE!!! Two for one until midnight, message me',
        { report: { reporter: 'odile', reason: 'spam', note: 'The rules do say no selling.' } },
      ],
      [
        'margaux',
        95,
        'Je participe avec du glaçage. Five colours, all edible.',
        { reactions: [['❤️', 'imani', 'odile']] },
      ],
    ],
  },
  {
    key: 'trails',
    fields: {
      name: 'Sunrise or It Didn’t Happen',
      topic: 'sports',
      description: 'Hikers, paddlers and cold swimmers who set silly alarms.',
      rules: 'Leave no trace.\nEvery pace is a good pace.',
    },
    members: ['solveig', 'rafa', 'noor', 'imani', 'kenji'],
    scheduledLive: { title: 'What’s in my winter pack', mode: 'video', startsInDays: 4 },
    messages: [
      [
        'solveig',
        4300,
        'Before you go: tell someone your route, and pack one more layer than you think.',
        { isPinned: true },
      ],
      ['imani', 610, 'Beginner question. How do you get out of a warm bed at four?'],
      [
        'solveig',
        590,
        'Sleep in a cold tent.',
        { quotesPrevious: true, reactions: [['😂', 'imani', 'rafa', 'noor']] },
      ],
      ['noor', 560, 'Put the flask by the door the night before. You won’t want to waste the tea.'],
      [
        'rafa',
        260,
        'Water was 11 degrees today!! Lovely once you stop screaming',
        { reactions: [['😮', 'kenji']] },
      ],
    ],
  },
  {
    key: 'kitchen',
    fields: {
      name: 'La Cuisine de Minuit',
      topic: 'lifestyle',
      description:
        'Recettes tardives, en français ou en anglais. Late-night cooking in either language.',
      rules: 'Les ratés sont les bienvenus. Failures welcome.',
    },
    members: ['margaux', 'kenji', 'odile', 'teo', 'rafa', 'solveig'],
    messages: [
      [
        'margaux',
        3100,
        'Pâte sablée : 250 g de farine, 125 g de beurre froid, 90 g de sucre glace, 1 œuf. Une heure au frais, sans tricher.',
        { isPinned: true, reactions: [['❤️', 'odile', 'kenji']] },
      ],
      ['teo', 800, 'Mine shrank to the size of a coaster. What did I do?'],
      ['margaux', 790, 'Did you wait the full hour?'],
      ['teo', 786, 'I waited a very long ten minutes.', { reactions: [['😂', 'margaux', 'rafa']] }],
      ['margaux', 785, 'Voilà.'],
    ],
  },
  {
    key: 'games',
    fields: {
      name: 'It’s a Feature Now',
      topic: 'gaming',
      description: 'Tiny games, the people who make them, and the bugs we’ve grown fond of.',
      rules: 'Mark your spoilers.\nBe kind to first builds.',
    },
    members: ['wren', 'kenji', 'teo', 'dex'],
    messages: [
      [
        'wren',
        1900,
        'playtest every weekend. tell me where you got bored, that’s the useful bit',
        { isPinned: true },
      ],
      [
        'wren',
        330,
        'level two has a night now',
        {
          media: { photo: createPlanetPoster(PALETTES.polar) },
          reactions: [['😮', 'teo', 'kenji']],
        },
      ],
      ['kenji', 310, 'If I jump while waving, Pim floats away forever.'],
      [
        'wren',
        305,
        'congratulations on finding the secret ending',
        { quotesPrevious: true, reactions: [['😂', 'kenji', 'dex']] },
      ],
    ],
  },
];

export const DIRECT_CONVERSATIONS: SampleConversation[] = [
  {
    key: 'sleeve',
    members: ['teo', 'imani'],
    messages: [
      ['teo', 200, 'The sleeves arrived. I keep taking one out just to look at it.'],
      ['imani', 192, 'Did the red come out right? I lost sleep over that red'],
      ['teo', 190, 'It’s the best red I have ever seen.', { reactions: [['❤️', 'imani']] }],
      ['teo', 25, 'Can I drop your copy at the studio tomorrow?'],
    ],
  },
  {
    key: 'menu',
    members: ['margaux', 'imani'],
    messages: [
      ['margaux', 1620, 'Coucou ! Would you print the cobalt vase for my shop? Very big.'],
      ['imani', 1590, 'I’d love to. How big is very big?'],
      ['margaux', 1584, '70 × 100 cm. Je paie en euros et en éclairs.', { isPinned: true }],
      ['imani', 1580, 'Sold!'],
    ],
  },
  {
    key: 'trip',
    members: ['rafa', 'solveig'],
    messages: [
      ['rafa', 500, 'June. Your fjords, my boat. Yes??'],
      ['solveig', 310, 'Yes. Bring wool.'],
    ],
  },
];
