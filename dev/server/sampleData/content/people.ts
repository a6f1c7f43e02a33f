import type { Onboarding } from '@afterglow/contract/accounts';
import type { Portrait } from '../artwork';

export const PERSON_KEYS = [
  'imani',
  'teo',
  'solveig',
  'margaux',
  'kenji',
  'noor',
  'rafa',
  'wren',
  'odile',
  'dex',
] as const;
export type PersonKey = (typeof PERSON_KEYS)[number];

interface SamplePerson {
  profile: Onboarding;
  bio: string;
  portrait: Portrait;
  follows: PersonKey[];
  /** Follow requests that this private account has not answered. */
  pendingFollowers?: PersonKey[];
  coinProductId?: string;
}

export const PEOPLE: Record<PersonKey, SamplePerson> = {
  imani: {
    profile: {
      handle: 'imani.inkwell',
      displayName: 'Imani Okafor',
      interests: ['art', 'music', 'travel', 'food'],
    },
    bio: 'Printmaker. Too many plants, not enough windowsills 🌿',
    portrait: {
      hairstyle: 'curls',
      hair: '#24161a',
      skin: '#9a5f3e',
      shirt: '#f4b223',
      background: '#e8758a',
      accessory: 'earrings',
    },
    follows: ['teo', 'solveig', 'margaux', 'kenji', 'noor', 'rafa', 'odile'],
    coinProductId: 'coins_550',
  },
  teo: {
    profile: {
      handle: 'teo.tapeloops',
      displayName: 'Teo Marchetti',
      interests: ['music', 'film', 'tech'],
    },
    bio: 'Small songs from a small room. Usually awake when I shouldn’t be.',
    portrait: {
      hairstyle: 'short',
      hair: '#4a2c1d',
      skin: '#e9b791',
      shirt: '#20264d',
      background: '#7d8cf0',
      accessory: 'headphones',
    },
    follows: ['imani', 'kenji', 'noor', 'rafa', 'wren', 'odile'],
    coinProductId: 'coins_100',
  },
  solveig: {
    profile: {
      handle: 'solveig.uphill',
      displayName: 'Solveig Aune',
      interests: ['travel', 'fitness', 'sports', 'art'],
    },
    bio: 'I walk up things, then draw them. Tromsø, when I’m indoors.',
    portrait: {
      hairstyle: 'long',
      hair: '#e6b85c',
      skin: '#f8d5bd',
      shirt: '#d9482f',
      background: '#4fa8a0',
    },
    follows: ['imani', 'noor', 'rafa', 'margaux'],
    coinProductId: 'coins_1200',
  },
  margaux: {
    profile: {
      handle: 'margaux.aufour',
      displayName: 'Margaux Lenoir',
      interests: ['food', 'lifestyle', 'art'],
      language: 'fr',
    },
    bio: 'Pâtissière à Nantes. Je dessine mes recettes avant de les manger 🥐',
    portrait: {
      hairstyle: 'bob',
      hair: '#38201c',
      skin: '#f5cdb0',
      shirt: '#2349b5',
      background: '#f8c964',
    },
    follows: ['imani', 'kenji', 'solveig', 'odile'],
  },
  kenji: {
    profile: {
      handle: 'kenji.lasttrain',
      displayName: 'Kenji Morita',
      interests: ['photography', 'film', 'food', 'anime'],
    },
    bio: 'Background artist. Cities after midnight, noodles after that.',
    portrait: {
      hairstyle: 'short',
      hair: '#16161f',
      skin: '#edc39b',
      shirt: '#2f5545',
      background: '#f59a6b',
      accessory: 'glasses',
    },
    follows: ['imani', 'teo', 'margaux', 'wren', 'solveig'],
    coinProductId: 'coins_550',
  },
  noor: {
    profile: {
      handle: 'noor.faraway',
      displayName: 'Noor Haddad',
      interests: ['travel', 'science', 'music', 'books'],
    },
    bio: 'Geologist with a sketchbook and a kalimba. Ask me about sand. Please.',
    portrait: {
      hairstyle: 'long',
      hair: '#231519',
      skin: '#cf9668',
      shirt: '#f6ead8',
      background: '#b58ae0',
      accessory: 'earrings',
    },
    follows: ['imani', 'solveig', 'teo', 'rafa', 'margaux'],
  },
  rafa: {
    profile: {
      handle: 'rafa.offshore',
      displayName: 'Rafa Quintela',
      interests: ['sports', 'travel', 'music', 'wellness'],
    },
    bio: 'Sailing instructor!! One boat, one guitar, zero dry socks ⛵',
    portrait: {
      hairstyle: 'short',
      hair: '#33201a',
      skin: '#c98a5c',
      shirt: '#fbf5e9',
      background: '#4bb4e0',
      accessory: 'beard',
    },
    follows: ['imani', 'solveig', 'teo', 'noor', 'kenji'],
  },
  wren: {
    profile: {
      handle: 'wren.compiles',
      displayName: 'Wren Calloway',
      interests: ['gaming', 'tech', 'art', 'comedy'],
    },
    bio: 'making a game about a lost robot. release date: yes',
    portrait: {
      hairstyle: 'bob',
      hair: '#7a54d6',
      skin: '#f3c9ae',
      shirt: '#1b2442',
      background: '#97dcb4',
      accessory: 'headphones',
    },
    follows: ['imani', 'teo', 'kenji', 'dex'],
  },
  odile: {
    profile: {
      handle: 'odile.offline',
      displayName: 'Odile Brandt',
      interests: ['books', 'wellness', 'lifestyle'],
      isPrivate: true,
      dmPolicy: 'following',
    },
    bio: 'Retired librarian. Garden news for people I know.',
    portrait: {
      hairstyle: 'bun',
      hair: '#dcdae2',
      skin: '#f1c7ad',
      shirt: '#8c3550',
      background: '#7fa37e',
      accessory: 'glasses',
    },
    follows: ['imani', 'margaux', 'solveig'],
    pendingFollowers: ['teo'],
  },
  dex: {
    profile: {
      handle: 'dex.ongrid',
      displayName: 'Dex Abara',
      interests: ['art', 'fashion', 'tech'],
    },
    bio: 'Circles, squares, strong opinions. Yes, it’s available as a print.',
    portrait: {
      hairstyle: 'short',
      hair: '#17110f',
      skin: '#84502f',
      shirt: '#e0452f',
      background: '#f3e2c3',
      accessory: 'beard',
    },
    follows: ['imani', 'kenji', 'wren', 'solveig', 'teo', 'noor'],
  },
};
