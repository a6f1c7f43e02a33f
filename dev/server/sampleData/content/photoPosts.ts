import {
  createAurora,
  createBerryTart,
  createBotanicalPoster,
  createCitrus,
  createCity,
  createCoffee,
  createDunes,
  createLake,
  createMountains,
  createPlanetPoster,
  createRamen,
  createRecordPoster,
  createSea,
  createTilePoster,
  INKS,
  PALETTES,
} from '../artwork';
import type { SamplePost } from './postTypes';

export const PHOTO_POSTS: SamplePost[] = [
  {
    key: 'lake',
    kind: 'post',
    author: 'solveig',
    ageHours: 0.7,
    caption:
      'Up at four for this. The lake first, then the ridge as the mist lifted. #goldenhour #outdoors',
    media: [{ photo: createLake(PALETTES.dawn) }, { photo: createMountains(PALETTES.mist) }],
    comments: [
      ['imani', 'That pink! I’m stealing it for my next print.'],
      ['rafa', 'Who’s in the canoe and do they need crew??'],
      ['solveig', '@rafa.offshore My brother. He needs coffee more.'],
      ['noor', 'A textbook glacial valley. I mean that as the highest praise.'],
    ],
  },
  {
    key: 'tart',
    kind: 'post',
    author: 'margaux',
    ageHours: 2,
    caption:
      'Tarte framboises-myrtilles, crème vanille. Oui, j’ai placé chaque fruit à la pince. Non, je ne regrette rien. #pâtisserie #homecooking',
    media: [{ photo: createBerryTart() }],
    comments: [
      ['kenji', 'I don’t read French but I understood all of this.'],
      ['imani', 'Une part pour moi, s’il te plaît 🙏'],
      ['margaux', 'Trop tard, il ne reste que la menthe.'],
    ],
  },
  {
    key: 'vases',
    kind: 'post',
    author: 'imani',
    ageHours: 5,
    caption:
      'The windowsill series is off the press. Terracotta, cobalt or forest: which one goes on your wall? #printmaking #illustration',
    media: [
      { photo: createBotanicalPoster(INKS.terracotta, 'branches') },
      { photo: createBotanicalPoster(INKS.cobalt, 'flowers') },
      { photo: createBotanicalPoster(INKS.forest, 'branches') },
    ],
    comments: [
      ['margaux', 'Le bleu, sans hésiter.'],
      ['teo', 'The first one looks how a Sunday sounds.'],
      [
        'dex',
        'Nice! Everyone, 20% off MY prints this week, see my profile',
        { reporter: 'imani', reason: 'spam', note: 'Advertising his shop under my post again.' },
      ],
    ],
  },
  {
    key: 'aurora',
    kind: 'post',
    author: 'solveig',
    ageHours: 14,
    caption:
      'Minus nineteen. Couldn’t feel my hands. Would do it again tonight. #aurora #outdoors #nightsky',
    media: [{ photo: createAurora() }],
    comments: [
      ['wren', 'the sky has better shaders than my game'],
      ['odile', 'Magnificent. Do wear a hat, dear.'],
    ],
  },
  {
    key: 'ramen',
    kind: 'post',
    author: 'kenji',
    ageHours: 19,
    caption:
      'Miso, corn, shiitake, a six-and-a-half-minute egg. Nine hours to make. Gone in five minutes. #homecooking',
    media: [{ photo: createRamen() }],
    comments: [
      ['margaux', 'Cet œuf est parfait. Je t’échange une tarte contre la recette.'],
      ['kenji', 'Deal.'],
    ],
  },
  {
    key: 'planet',
    kind: 'post',
    author: 'wren',
    ageHours: 9,
    caption:
      'new title screen. the robot is called pim and pim is doing their best #gamedev #nightsky',
    media: [{ photo: createPlanetPoster(PALETTES.neon) }],
    comments: [
      ['teo', 'I would write Pim a lullaby for free.'],
      ['wren', 'screenshotting this for legal reasons'],
    ],
  },
  {
    key: 'dunes',
    kind: 'post',
    author: 'noor',
    ageHours: 27,
    caption:
      'Our field site at six in the evening, and again at midnight. These dunes walk about ten metres a year, which is more than I did today. #outdoors #goldenhour',
    media: [{ photo: createDunes(PALETTES.desert) }, { photo: createDunes(PALETTES.night) }],
    comments: [
      ['rafa', 'So they’re just very slow waves!'],
      ['noor', 'That is my entire thesis, yes.'],
    ],
  },
  {
    key: 'tiles',
    kind: 'post',
    author: 'dex',
    ageHours: 31,
    caption: 'Twenty squares. Five inks. Nothing left to remove. #printmaking #geometric',
    media: [
      { photo: createTilePoster(INKS.primary, 4) },
      { photo: createTilePoster(INKS.cobalt, 4) },
    ],
    comments: [['wren', 'i tried to solve it like a puzzle']],
    report: {
      reporter: 'rafa',
      reason: 'other',
      note: 'I think I’ve seen this in a museum shop? Could be wrong!',
    },
  },
  {
    key: 'record',
    kind: 'post',
    author: 'teo',
    ageHours: 46,
    caption:
      'Five songs, recorded between midnight and the first tram. Sleeve by @imani.inkwell, who got it in one try. #newmusic #lofi',
    media: [{ photo: createRecordPoster(INKS.primary) }],
    comments: [
      ['imani', 'It was eleven tries. You only saw one.'],
      ['kenji', 'Track three is now my walk home.'],
    ],
  },
  {
    key: 'sail',
    kind: 'post',
    author: 'rafa',
    ageHours: 55,
    caption:
      'First solo sail for my oldest student. She’s 71!! I only cried a bit. #sailing #outdoors',
    media: [{ photo: createSea(PALETTES.lagoon) }],
    comments: [['odile', 'Then there is hope for me yet.']],
  },
  {
    key: 'skyline',
    kind: 'post',
    author: 'kenji',
    ageHours: 70,
    caption: 'Every lit window is someone else who should be asleep. #nightsky #illustration',
    media: [{ photo: createCity(PALETTES.night) }],
    comments: [['teo', 'Fourth from the left is me.']],
  },
  {
    key: 'citrus',
    kind: 'post',
    author: 'margaux',
    ageHours: 80,
    caption:
      'Les agrumes sont arrivés : sanguine, pomelo, citron vert. Toute la boutique sent le soleil 🍊 #pâtisserie #illustration',
    media: [{ photo: createCitrus() }],
  },
  {
    key: 'daisies',
    kind: 'post',
    author: 'odile',
    ageHours: 98,
    caption: 'The greenhouse daisies have outlived every prediction, as have I.',
    media: [{ photo: createBotanicalPoster(INKS.forest, 'flowers') }],
    comments: [['imani', 'Save me a cutting? I promise to do better this time.']],
  },
  {
    key: 'offcuts',
    kind: 'post',
    author: 'imani',
    ageHours: 122,
    caption:
      'Cleaned the studio and made this from the offcuts. The studio is a mess again. #printmaking #geometric',
    media: [{ photo: createTilePoster(INKS.terracotta, 4) }],
  },
  {
    key: 'breakfast',
    kind: 'post',
    author: 'imani',
    ageHours: 150,
    caption:
      'A menu cover for the café downstairs. They pay in cinnamon buns, and I negotiated hard. #illustration',
    media: [{ photo: createCoffee() }],
  },
  {
    key: 'postcard',
    kind: 'post',
    author: 'imani',
    ageHours: 190,
    caption:
      'A postcard from my one sailing lesson with @rafa.offshore. I drew it from the shore, where I belong. #goldenhour #sailing',
    media: [{ photo: createSea(PALETTES.dawn) }],
  },
];

export const STORIES: SamplePost[] = [
  {
    key: 'story-coffee',
    kind: 'story',
    author: 'margaux',
    ageHours: 1,
    caption: 'Pause bien méritée ☕',
    media: [{ photo: createCoffee() }],
  },
  {
    key: 'story-camp',
    kind: 'story',
    author: 'solveig',
    ageHours: 7,
    caption: 'Tonight’s ceiling',
    media: [{ photo: createAurora() }],
  },
  {
    key: 'story-ridge',
    kind: 'story',
    author: 'solveig',
    ageHours: 0.5,
    caption: '14 km to breakfast',
    media: [{ photo: createMountains(PALETTES.dawn) }],
  },
  {
    key: 'story-record',
    kind: 'story',
    author: 'teo',
    ageHours: 2,
    caption: 'The test pressing is here',
    media: [{ photo: createRecordPoster(INKS.cobalt) }],
  },
  {
    key: 'story-sea',
    kind: 'story',
    author: 'rafa',
    ageHours: 3,
    caption: 'The office today!!',
    media: [{ photo: createSea(PALETTES.lagoon) }],
  },
  {
    key: 'story-dunes',
    kind: 'story',
    author: 'noor',
    ageHours: 4,
    caption: 'No signal, no complaints',
    media: [{ photo: createDunes(PALETTES.sunset) }],
  },
  {
    key: 'story-proof',
    kind: 'story',
    author: 'imani',
    ageHours: 6,
    caption: 'Ink still wet',
    media: [{ photo: createBotanicalPoster(INKS.terracotta, 'flowers') }],
  },
];
