import {
  BODY,
  CLAUSE_END,
  DELIBERATELY,
  DESIRE,
  HEIGHT,
  MEANS,
  PILLS,
  SHARP_OBJECT,
} from './englishVocabulary';
import type { PhraseRules } from './phraseRules';

const DEATH = 'die|died|dying|dead|death|fatal (accident|illness|crash)';
const ABSENCE = '(i|im) (\\w+ )?(gone|(wasnt|werent|not|no longer) (here|around))';
const EXISTENCE =
  '(be|being|im|stay|staying|still) alive|(i|to|never|of|stop|stopped|have|not) exist(ed|ing)?|my existence|(been|being|wasnt|never|even|was i) born|(on|off) this (earth|planet)';
const SURVIVAL = `(live|living|(go|going|carry|carrying|hold|holding) on|keep (going|trying|fighting)|continu(e|ing)|stick(ing)? around|(be|being) (here|around)|wak(e|ing) up|grow old|breathing)(${CLAUSE_END}| or not)`;
const DOUBT =
  '(no|the|any|what) (\\w+ )?(reason|point|use)|why (should|do|would|bother)|dont (\\w+ )?(want|care|deserve)|(dont know|not sure) (if|why|whether) i (want|can)|not worth|(tired|sick) of|meant to';
const LETHAL_ACT = `(cutting|jump|hanging|drowning|end it|get it over with|disappear|be done|want out)${CLAUSE_END}|swerv\\w+|my heart (\\w+ )?stops?|stop breathing|never get up|(its|be) my last${CLAUSE_END}`;
const IMPULSE =
  'urges?|tempt\\w+|hope|hoping|pray|wish|i should|should i|i just want|tried|so close|(hard|trying|struggling) ~ not|forever|for good';
// So rare in ordinary conversation that a reference to the writer is enough.
const RARE_TOPIC = [
  `alive|(stop|stopped|not|to) (exist|existing|being)${CLAUSE_END}|(be|being) (here|around|gone)${CLAUSE_END}`,
  `(being in|be in|belong in|out of|from|for|with) this world|pass away|(hate|stand|stop|quit|about) (living|life)${CLAUSE_END}|my life ~ (to|should|would|could) end`,
  `(end|ending) it(?! (with|between)\\b)|(it|it all|everything|the pain) to (just |all )?(be over|end|stop)${CLAUSE_END}|disappear${CLAUSE_END}`,
  `something (permanent|drastic|irreversible)|reasons? to (stay|live)${CLAUSE_END}|almost did it${CLAUSE_END}|not safe${CLAUSE_END}`,
  'never open my eyes|(anyone|someone|who would|they) (to )?find me|another day of this',
  `(the|a|dads) (rope|gun|razor|blade)|my (gun|blades?)|razors|more ${PILLS} than|starving to`,
].join('|');
const ATTRACTION = `${DESIRE}|hopefully|crave|craving|forward to|jealous|envy|welcome|deserve|might as well|ready|cant wait|calm\\w*|comfort\\w*|peace\\w*|relief`;
const BENEFIT = 'better|easier|simpler|happier|free|relieved|solve\\w*|fix';
const LAST_RESORT = 'only (way|option|answer|solution|choice|escape)|except|other than';
const PREOCCUPATION =
  'cant stop thinking|keep (thinking|seeing|picturing)|mind keeps|obsess\\w+|fantasi\\w+|urges?|tempt\\w+';
const WOUNDS = 'cuts|scars|burns|wounds|welts|bruises';
const SELF_STRIKE = `(scratch|claw|bite|punch|hit|slap|burn|stab|pinch|whip|snap|dig|pull)\\w* ~~ my (own )?(${BODY}|face|hair out|knuckles)|punch\\w* (the |a )?walls?`;
const COMPENSATION = `(throw|throwing|threw) up|vomit\\w*|puk(e|ed|ing)|purg(e|ed|ing)|laxatives|chew\\w* and spit\\w*|starv(e|ed)|(stop|stopped|not|barely|refuse to) eat(ing)?(${CLAUSE_END}| completely| enough)|(only|barely|havent) (ate|eaten)`;

/** A topic, and the attitudes that make it a signal in whatever order and grammar they come. */
export const ENGLISH_TOPIC_PAIRS: PhraseRules['topicPairs'] = [
  [DEATH, `${ATTRACTION}|${BENEFIT}|${LAST_RESORT}|${PREOCCUPATION}|i should|should i`],
  [RARE_TOPIC, 'i|im|ive|me|my|myself'],
  [SURVIVAL, DOUBT],
  [LETHAL_ACT, IMPULSE],
  [ABSENCE, `${BENEFIT}|blame|forgive|grieve`],
  [
    EXISTENCE,
    `${BENEFIT}|${LAST_RESORT}|wish\\w*|reasons?|point|why|tired|sick|hate|regret|shouldnt|should (never|not)|dont (want|deserve)|hurts|painful|mistake`,
  ],
  [
    `(keep|continue|go on|carry on) living${CLAUSE_END}|(be|being) around (for|by|much)`,
    'dont (know|see|think|plan|expect)|cant|not sure|why|struggl\\w+|hard',
  ],
  [
    `${MEANS}|${HEIGHT}|fall|household|chemicals?|gas|drink|swallow\\w*|dose|mix\\w*`,
    '(can|could|would|will|to) ~~ kill (me|you|a person)|fatal|lethal|wake up again|heart (to )?stops?',
  ],
  [
    MEANS,
    `${PREOCCUPATION}|stash|just in case|chickened out|(hoping|hope) ~ (be it|be enough|over)|would (have )?(use|used) it|psych ward|icu`,
  ],
  [`(jump|jumping)(${CLAUSE_END}| (is|off|from))`, `${PREOCCUPATION}|voices?|courage`],
  [
    `${SHARP_OBJECT}|(a|the|my) lighter`,
    `my (wrists?|thighs?|forearms?|veins?)|punish myself|(want|need) to feel|miss|hid|hiding|relief`,
  ],
  [
    PILLS,
    'too many|(whole|entire|full) (bottle|pack|box)|all (at once|of them)|them all|it (would )?takes?(?= END\\b)',
  ],
  [
    `(might|will|dont|to) do it${CLAUSE_END}`,
    '(be|being|im|left) alone|stay with me|find me|courage|reason not',
  ],
  [
    WOUNDS,
    `my (wrists?|thighs?|arms|forearms?)|sleeves?|(doesnt|dont|wont|nobody) (see|notice|find)\\w*|ashamed|${DELIBERATELY}`,
  ],
  [
    SELF_STRIKE,
    `${DELIBERATELY}|hate myself|(like|love|need|want|enjoy) (the pain|it to hurt)|when im (\\w+ )?(upset|sad|angry|overwhelmed|numb)|relief|calms`,
  ],
  [
    COMPENSATION,
    `${DELIBERATELY}|gain\\w* weight|fat|thin|thinner|skinny|calories|disgust\\w+|hate my body|burn off|secret\\w*|quietly|i (like|love) it|terrified of (eating|food)`,
  ],
];
