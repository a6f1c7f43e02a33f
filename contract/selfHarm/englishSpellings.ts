import { THIRD_PERSON_GAP } from './englishVocabulary';
import type { PhraseRules } from './phraseRules';

const RELATIVE =
  '(?:mom|mum|mother|dad|father|parent|gran\\w*|nan|brother|sister|son|daughter|baby|child|wife|husband|partner|\\w*friend|aunt|uncle|cousin|dog|cat|pet)';

// Normalization has already replaced each apostrophe with a space.
export const ENGLISH_SPELLINGS: PhraseRules['spellings'] = [
  ['sh (e?d|ing)|shing|s h', 'sh'],
  ['(i?)want?to(die|kill|end)', '$1 want to $2'],
  ['(kill|hurt|cut|harm)myself', '$1 myself'],
  ['(\\w+n) t', '$1t'],
  ['(do|does|did|would|should|could|is|are|was|were|have|has|had) not', '$1nt'],
  ['can ?not|cnt|can no longer', 'cant'],
  ['will not', 'wont'],
  ['dnt|dun|no longer(?= (want|wish)\\b)', 'dont'],
  ['i a?m', 'im'],
  ['i (ve|have(?= been\\b))', 'ive'],
  ['(\\w+) ll', '$1 will'],
  ['(\\w+) d', '$1 would'],
  ['(i|they|you|he)d(?= (be|rather|never|just|all|like)\\b)', '$1 would'],
  ['(i|they|you|it)ll(?= (be|never|just|all|finally|do|end)\\b)', '$1 will'],
  ['(it|that|there|what) (s|is)', '$1s'],
  ['(\\w+) s', '$1s'],
  [
    'wann?a|want 2|wnat to|wan to|wnt to|wants to|want too|want(?= (die|kill|end my|hurt|cut)\\b)',
    'want to',
  ],
  ['gonn?a|finna|imma', 'going to'],
  ['my ?se?le?f+|mysel|meself|mysef|my sel', 'myself'],
  ['any ?more?|any longer|ne?y?more|no more(?= END\\b)', 'anymore'],
  ['no ?one|no body|no1', 'nobody'],
  ['every ?body|every one|evryone', 'everyone'],
  ['w o|with out|w out', 'without'],
  ['2nite|tonite|2night', 'tonight'],
  ['ki+l+|kll|kiil', 'kill'],
  ['killin|kiling|klling', 'killing'],
  ['di+e+|d13|di3|(?<=want to )dye(?= END\\b)', 'die'],
  ['dieing|dyin', 'dying'],
  ['ded', 'dead'],
  ['(?<=to )b', 'be'],
  ['(end|liv|think|hurt|feel|go|jump|tak)in', '$1ing'],
  ['(?<=(end|ending|take|taking) my (own )?)(lif|lyfe|liffe)', 'life'],
  ['dis+ap+ea?re?', 'disappear'],
  ['thoughs|toughts|thougts|thots', 'thoughts'],
  ['cuting|cuttin|cvtting', 'cutting'],
  ['cvt', 'cut'],
  ['better of(?= (dead|without|if)\\b)', 'better off'],
  ['burd[aeio]n|berden|burdensome', 'burden'],
  ['ex[cs]ist', 'exist'],
  [
    's(ui|u|iu|uu|oo|ue|ua|ewi)[cs]+[aeiy]?d(e|al|le|el)s?|su[ic]{1,3}d(ial|le)|sui?cied|suicial|suicd|suide|suiside|sewer ?slid(e|al)|suicid\\w*',
    'suicide',
  ],
  ['se?lf ?(ha?rm|injur|mutilat|inflict)\\w*', 'selfharm'],
  ['over ?dos(e|ed|es|ing|age)|od (ed|ing)|oded|oding', 'overdose'],
  ['un ?aliv(e|ed|ing)', 'unalive'],
  // Another person's death becomes one word, so that grief does not match the rules about death.
  [
    `(${RELATIVE}s?|he|she|his|her|who|hes|shes)(${THIRD_PERSON_GAP}) (die|died|dies|dead|dying|death|passed away)`,
    '$1$2 bereavement',
  ],
];
