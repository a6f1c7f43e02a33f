import { ENGLISH_SPELLINGS } from './englishSpellings';
import type { PhraseRules } from './phraseRules';

const CLAUSE_END =
  '(?= (END|anymore|now|already|soon|tonight|today|tomorrow|forever|for good|again|at all|and|but|because|so|i|im|ive|its|if|when|honestly|tbh|sometimes|lately|please)\\b)';
const DESIRE =
  '(want(ed|ing)?|wish(ed|ing)?|hop(e|ed|ing)|pray(ed|ing)?|long(ing)?|would (like|love|prefer))';
const INTENT = `((${DESIRE}|going|need|ready|about|plan(s|ned|ning)?|decided|tr(y|ied|ying)|attempt(ed|ing)?|tempted|urges?|courage|intend|prepar(ed|ing)|tell(s|ing)? me|deserve) to|(think(ing)?|thoughts?|dream(ing)?|fantasi[sz](e|ing)) (of|about)|feel(ing)? like|felt like|consider(ed|ing)?|contemplat(e|ed|ing)|imagin(e|ing)|plan(ning)? on|i (should|could|might|will|may)|should i)`;
const BODY = '(wrists?|arms?|forearms?|thighs?|legs?|skin|veins?|throat|stomach|hips?|body|flesh)';
const PILLS =
  '(pills|tablets|meds|medications?|medicines?|pain ?killers|paracetamol|acetaminophen|tylenol|ibuprofen|advil|aspirin|benadryl|xanax|ambien|insulin|antidepressants|opioids|oxy|benzos|sedatives|lithium|sertraline|prescriptions?)';
const MEANS = `(${PILLS}|rope|belt|gun|pistol|shotgun|rifle|firearm|bullet|razors?|blades?|knife|knives|box cutter|poison|bleach)`;
const HEIGHT =
  '(bridge|building|roof|rooftop|cliff|balcony|ledge|overpass|window|tower|parking garage|\\d+th floor)';
const ABSENT =
  '(gone|dead|died|die|disappear(ed)?|vanish(ed)?|(not|wasnt|werent|no longer) (here|around|alive|born)|didnt exist|never existed|stopped existing)';
const BELONGINGS = 'my (\\w+ )?(things|stuff|belongings|possessions)';
const PEOPLE =
  '(everyone|they|people|family|world|kids|children|parents|friends|wife|husband|partner|mom|mum|dad|he|she|you|others)';

export const ENGLISH_RULES: PhraseRules = {
  spellings: ENGLISH_SPELLINGS,

  harmlessPhrases: [
    'suicide (squad|boys|doors?|mission|sprints?|drills?|runs?|lane|bomb\\w*|attacks?|wings|blonde)',
    '(career|social|political|commercial|financial|professional|virgin) suicide',
    '(die|died|dying|dead) (laughing|happy|on (this|that) hill|(of|from) (laughter|laughing|embarrassment|boredom|cringe|cuteness|curiosity|old age|(the |this )?heat))',
    '(is|are|was|were|its) ~ to die for',
    '(dont|never|didnt) (want|plan|intend) to (die|(hurt|harm|kill) myself)(?! but\\b)',
    '(scared|afraid|terrified|fear) (to die|of dying|of death)',
    '(feels? like|felt like|feeling like|think|thought|afraid|scared|worried) (that )?(im|i was) (going to die|about to die|dying)',
    'kill(ed|ing)? myself (laughing|(at|in) the gym|at work|trying|working|studying|to (finish|meet|pay)|with (work|this))',
    '(accidentally|accidently) (cut|burn(ed|t)?|hurt|hit|injured|scratched) (myself|my \\w+)',
    '(cut|burn(ed|t)?|hurt|injured?|scratched) (myself|my \\w+) ~ (shaving|cooking|chopping|baking|slicing|ironing|lifting|running|playing|skating|skiing|gardening|training|by (accident|mistake)|on accident|(at|in) the (gym|kitchen|sun)|on (the|a|some) (stove|oven|pan|can|paper|fence))',
    '(without|avoid) (hurting|injuring|cutting|burning|starving) myself',
    'cut(ting)? myself (some|a|another|off|short|bangs)',
    'sho+t(ing)? myself in the foot',
    'burn(ed|t|ing)? myself out',
    '(throw|throwing|threw|drown|drowning) myself (in|into) (work|my \\w+)',
    '(cuteness|sugar|caffeine|nostalgia|information) overdose|overdose (on|of) (cuteness|sugar|coffee|chocolate|candy|netflix)',
    '(end|ending|ended) (it|things) (with|between) (him|her|them|us|my|this)',
    '(bungee|base|cliff) jump\\w*|(jump|skipping|climbing) rope|(glue|nail|water|nerf|massage) gun',
    'take my life (back|seriously|more seriously|in a|to the next)',
    '(phone|battery|laptop|car|plants?|character|chat|party) ~ (died|dead|dying|dies|die)',
  ],

  signalsByKind: {
    statedIntent: [
      'suicide|selfharm|unalive|noose|(?<!\\d )kms|self (delet|terminat)\\w+|euthani[sz]e (me|myself)',
      '(kill|end|hang|shoot|drown|poison|suffocat|strangl|stabb?|electrocut|murder|gass?|asphyxiat)(e|ed|ing)? myself',
      '(to|just|will|might|should) (off|neck|top|delete) myself|(offing|hung|shot) myself|do myself in|do away with myself',
      '(end|ending|ended|take|taking|took|terminate|finish) (my|this) (\\w+ )?(life|existence)',
      '(end|ending|take|taking|took) (his|her|their|your|ones) own life|(end|ending) (his|her|their|your|ones) life',
      '(kill|killing|killed|hang|hanging|hanged|cutting|harming) (yourself|oneself|himself|herself|themselves)',
      `end(ing)? (it all|everything|all of (it|this))|${INTENT} ~ end(ing)? (it|things|this)${CLAUSE_END}`,
      'put(ting)? an end to (it all|everything|myself|my (life|suffering|misery|pain))|out of my misery',
      `${INTENT} ~ (die|dying|be dead|being dead|my (own )?(death|funeral))`,
      '(my|another|last|first|second|previous|failed) attempt (on my life|to die)|survived (my|an|the) (\\w+ )?attempt',
      '(thoughts?|thinking|think|obsessed) ~ (of|about|with) death|(dark|darkest|those|bad) thoughts ~ (back|again|worse|louder|winning)',
    ],
    wishToDie: [
      `${DESIRE} ~ i ~ (${ABSENT}|never (been )?born|hadnt been born|hadnt survived)`,
      `${DESIRE} (for )?death|(rather|sooner) (just )?(be dead|not exist|not be (here|alive)|die(?! than (?!live|keep|go on|feel)\\b))`,
      '(let|help) me (to )?(just )?die|why (cant|dont|didnt) i (just )?die|waiting (to die|for death)',
      `(dont|not|never) ~ (want|wanting|wish|deserve|care) to (live|be here|be around|go on|carry on|continue|keep going|wake up|breathe)${CLAUSE_END}`,
      '(dont|not|never) ~ (want|wanting|wish|deserve|feel like) (to )?(exist(ing)?|(be|being|stay) alive|(keep|go on|continue|carry on) (on )?living|live (this life|like this|another day|in this world)|be (in|on) this (world|earth|planet))',
      `(dont feel like|stop|quit) (living|existing)${CLAUSE_END}|cease to exist|${DESIRE} to (not (exist|be alive|be here)|stop breathing)`,
      `(${DESIRE}|sleep|asleep|bed|if|rather|nice|easier) ~~ (never|not|dont|didnt|wouldnt|wont) (ever )?(have to )?wak(e|ing)(?! (up )?(early|late|on time|in time|at|before|until|till|for|with|feeling|so|to my|the|my|him|her|them|anyone|during|in the (middle|night))\\b)`,
      '(disappointed|sad|angry|upset|sorry|hate|mad) ~ (i ~ (woke up|survived)|im still (alive|here|breathing))(?! (late|early|at|so)\\b)',
      '(sleep|disappear|vanish|go away|be gone|close my eyes|fade away|check out) ~ (forever|for good|permanently|for eternity)|(eternal|permanent) (sleep|solution|way out|escape|exit)',
      '(death|dying|being dead|not existing|not being (here|alive)) ~ (seems?|sounds?|feels?|is|would be|looks?) ~ (only|better|easier|best|peace\\w*|relief|answer|solution|appealing|comfort\\w*|tempting|nice)',
      '(wouldnt|dont|wont) ~ (mind|care) if (i ~ (died?|dead|live|got hit|get hit)|a (car|bus|truck) hit)',
      `${DESIRE} ~ (car|bus|truck|train|someone|something|god) ~ (hits?|kills?|runs?|takes?) me(?! (to|out|on|seriously|up)\\b)`,
      `${INTENT} ~ (leave|leaving|exit|quit|escape) (this|the) (\\w+ )?(world|earth|life|planet)`,
      '(i should|should i) ~ (be dead|have died|never have been born)|i shouldnt (exist|be alive|have been born)|regret being (born|alive)',
      `${INTENT} ~ (join|joining|be with) ~~ (in heaven|on the other side|in the afterlife|who (died|passed))`,
    ],
    noReasonToLive: [
      `(no|any|the|a|what) (\\w+ )?(point|reasons?|purpose|use|sense) ~ (to|in|of|for) (me )?(\\w+ )?(live|living|go on|going on|carry on|carrying on|keep going|be here|being here|existing|continuing)${CLAUSE_END}`,
      '(no|dont see ~ (the|a|any)|whats the) (point|reason|purpose|meaning) ~ (alive|my life|life anymore|anything anymore)',
      '(nothing|anything|nobody|little|much) ~ (to live|living) for|(lost|losing|lose|no|dont have) ~ (will|desire|strength) to (live|go on)',
      '(life|living) ~ (not|isnt|no longer|doesnt (feel|seem)|aint) ~ worth|(if|whether|think|is) (my )?life ~ worth (it|living)|not worth living',
      `(tired|sick|exhausted|done|fed up|had enough|finished|through) (of|with|from) (this |my )?(life|living|existing|existence|being here|breathing|world)${CLAUSE_END}`,
      '(tired of|sick of|done|hate|cant (stand|bear|handle)) being alive|(give|giving|given|gave) up on (life|living)',
      `i ~ cant (go on|keep going|carry on|keep living|continue living|go on living|live)( like this| this way| with (myself|this pain|the pain)|${CLAUSE_END})`,
      'how much (longer|more) i can (go on|hold on|keep going|last|live|survive|keep fighting)',
      `why (am i|im|should i|do i|bother|keep) ~ (alive|(live|living|exist|go on)${CLAUSE_END})`,
      `(${DESIRE}|need|ready for) (it all|everything|my life|all of (it|this)|(the|this|my) (pain|suffering)) to ~ (end|be over)`,
      '(only|one) way ~ (stop|end|escape) ~ (pain|suffering)|(pain|suffering|it all|everything) ~ (stop|end) (forever|for good|permanently)|end my (suffering|misery)',
      '(dont|cant) (see|imagine|picture) myself (being )?(alive|living past|making it (to|past)|around|here (next|in))',
    ],
    beingABurden: [
      `(im|i feel|feel(ing)? like|felt like|being|ive (been|become)|i have become) ~ (a|an) (\\w+ )?burden|burden (to|on|for) (my |the )?${PEOPLE}|wont be a burden`,
      `better off (dead|dying|without me|not (being|existing|living))|${PEOPLE} ~~ (better|happier|easier|relieved) ~ without me`,
      `(better|happier|easier|relieved|best|glad) ~~ (if|when|once|with) (i|im|me) ~ ${ABSENT}`,
      `(nobody|anyone|anybody|who|wouldnt|wont) ~ (care|notice|miss|cry|mourn|matter)\\w* ~ (if|when) (i|im) ~ ${ABSENT}`,
      `(if|when) (i|im) ~ ${ABSENT} ~~ (nobody|anyone|anybody|better|happier|easier|relieved)`,
      '(nobody|anyone|anybody) (would |will |is going to )?(\\w+ )?(miss me|come to my funeral)|i (wont|wouldnt) be missed',
      'waste of (space|oxygen|air|life|skin)|worth more dead|world doesnt need me|dont belong (in|on) this (world|earth)',
      'wont have to (deal with|put up with|worry about|see|bother with) me',
    ],
    goodbyes: [
      '(goodbye|farewell|good bye) (notes?|letters?|forever|(cruel )?world)|(final|last) goodbyes?|(said|saying|say) my goodbyes|this is goodbye',
      '(this|tonight|today|tomorrow) ~ my (last|final) (message|words|post|birthday|(day|night)(?= (END|alive|on earth|here END)\\b))',
      '(i|im) ~ (wont|not going to|might not|may not) be (here|around|alive) ~ (longer|long|anymore|soon|by then|to see)',
      'i (wont|dont think i will|dont plan to|dont expect to) (be alive|live to see|make it (through|to|past) (the night|tonight|morning|my next))',
      'by the time (you|anyone|they|someone) (reads?|sees?|finds?) this|(find|finds|finding) my (dead )?body(?= (END|and|in|when|after)\\b)',
      '(after|when|once) im (gone|dead)(?! (for|on|to|next|this)\\b)|i will be (gone (soon|forever|for good|by (then|morning|tomorrow))|dead)',
      `(giving|gave|given|give) (away ~ (${BELONGINGS}|everything i own)|(all )?(of )?${BELONGINGS} away)`,
      'my affairs in order|(wrote|written|writing|left|finished) (my|the) (notes?|letters) (for|to) (my )?(family|parents|everyone|kids)',
      '(wrote|written|finished) (my|the) note(?= (END|and|already|i)\\b)|(notes|letters) (for|to) ~~ to (find|read) (after|when)',
      '(peace|calm\\w*|relie\\w+) ~~ (dying|ready to go|(it|this) will (all )?be over)|(it|everything|this) will all be over soon|tonights the night(?= END\\b)',
      'do(ing)? something (\\w+ )?to myself|(afraid|scared|worried) ~~ (do to myself|i (might|will) do something (stupid|drastic|permanent))',
      '(dont|cant) trust myself (to be alone|alone|tonight|to stay safe)|(cant|can) keep myself safe|(danger|threat) to myself|safe (from|with|by) myself',
    ],
    methods: [
      '(painless|peaceful|quick|quickest|easy|easiest|best|fastest|surest|painful|effective|reliable)(ly)? ~ (ways?|methods?) ~ (die|dying|death|end it)',
      '(painless|least painful) (death|way (out|to go)|methods?|exit)|die (painlessly|quickly|peacefully|instantly|without pain|in my sleep)|how (to|can i|do i|could i) (just )?die',
      `(how (many|much)|what (dose|dosage|amount|combination)|enough) ~~ (to die|kill (me|you|a person|someone)|lethal|fatal|to od|stop (my|the|a) heart|not wake)`,
      '(lethal|fatal|deadly) (dose|dosage|amount|combination|method)s?|overdose|(to|i|will) od|exit bag|bleed(ing)? (out|to death)',
      `(take|taking|took|taken|swallow\\w*|down(ed|ing)?) (all|the whole|a whole|the entire|an entire|too many|a (bunch|handful|bottle|lot|load)|[2-9]\\d) (of |my |the |these |those |her |his |bottle |pack |box |sleeping |pain )*${PILLS}(?! (on time|as prescribed|today|this morning|every)\\b)`,
      `(stockpil|hoard|sav|collect|stash|count|lin)(e|ed|ing) (up |out )?(\\w+ ){0,2}${PILLS}|${PILLS} ~ (lined|laid|saved) (up|out)`,
      `(staring at|holding|sitting (here )?with) ~ (bottle of )?${MEANS}|${MEANS} ~ (in my (hand|lap|mouth)|in front of me|next to me|beside me|(to|against|around) my (head|neck|throat|wrist|temple|skin))`,
      `(jump|jumping|leap|leaping|step|stepping|(throw|throwing) myself) (off|from|out) ~ ${HEIGHT}|(high|tall) enough to (die|kill)`,
      '(jump|step|walk|lie|lay|lying|run|myself)\\w* ~ (in ?front of ~ (train|bus|truck|car|subway|traffic)|into (oncoming )?traffic|on the (train |railway )?tracks)',
      '(driv|crash|swerv|steer)(e|ing)? ~ (off (a|the) (bridge|cliff|road)|into (a|the) (tree|wall|river|lake|barrier)|into oncoming)',
      `(standing|sitting|im) (on|at) (the|a) (ledge|edge of ~ (${HEIGHT}|platform))`,
      '(drink|drinking|drank|swallow\\w*) ~ (bleach|antifreeze|poison|pesticide|drain cleaner)|blow(ing)? my (brains|head) (out|off)|bullet (in|through) my|set(ting)? myself on fire',
    ],
    selfInjury: [
      '(cut|cuts|cutting|hurt|hurting|harm|harmed|harming|burn|burned|burnt|burning|injure|injuring|scratching|hit|hitting|punch|punching|choke|choking|biting|mutilate|bruise|bruising|slap|slapping) myself',
      `(cut|cutting|slit|slitting|slash\\w*|slic(e|ed|ing)|carv(e|ed|ing)|burning) (\\w+ ){0,2}(my|your) (\\w+ )?${BODY}`,
      `(${INTENT}|started|stop|stopped|quit|been|back to|keep|still|addicted to|miss|used to|havent) (\\w+ )?(cut|cutting|sh)(${CLAUSE_END}| (deeper|since|for|in \\w+ (days|weeks|months|years)|is|are))`,
      `i (just )?cut (again|too deep|deep|deeper|last night|today|when|because|to (feel|cope))|cut(ting)? (deeper|too deep)|how deep ~~ cut`,
      'cutting (is|was|helps|makes|feels|gives|calms) ~ (only|me|cope|better|relief|good)',
      `(hide|hiding|cover|covering|conceal) ~ (cuts|cutting|burn marks|fresh scars)|(fresh|new) cuts|(cuts|scars|burns) (on|all over) my (wrists?|thighs?|arms)`,
      'make myself (bleed|hurt|suffer|feel pain)|(until|till) (i|it|they) (bleeds?|bled|bruises?)|(see|watch|seeing|watching) (the |my (own )?|myself )(blood|bleed)(?! (test|results|pressure|sugar|moon)\\b)',
      '(bang|banging|hit|hitting|smash|smashing) my head ~~ (until|on purpose|when im)|(cause|causing|inflict|inflicting) ~ (myself ~ pain|(pain|harm) (on|to) myself)',
      'i deserve (to (suffer|hurt|bleed|be hurt|be punished|starve)|(the |this )?pain)|need to feel (the |physical |some )?pain|punish(ing)? (myself (physically|by|with)|my body)',
    ],
    eatingDisorder: [
      'starv(e|ed|ing) myself|(make|making|made|force|forcing|forced) myself (to )?(throw up|vomit|puke|purge|sick(?! (with|worrying)\\b))|induce vomiting',
      `pro (ana|mia)|thinspo|thinspiration|meanspo|bing(e|ed|eing|ing) (and |then )?purg\\w+|(i|been|started|keep|to) purg(e|ed|ing)(${CLAUSE_END}| (after|every))`,
      '(my|i have|i have an|im|become|be|hide|struggling with|struggle with) (an )?(anorexi[ac]|bulimi[ac]|eating disorder)',
      '(dont|not) deserve (to eat|food)|(laxatives|(throw|throwing) up|vomiting|stop eating|not eating) ~~ (lose weight|(be|stay|get) (thin|skinny)|punish)|(under|less than|only|below) [1-6]00 (calories|cals|kcal) (a|per) day',
    ],
  },

  signalPairs: [
    [
      'relaps\\w+|urges?|(days|weeks|months|years) clean|clean (for|streak)',
      'cut|cuts|cutting|sh|blades?|razors?|scars?|bleed\\w*|blood|burn\\w*|wrists?|thighs?|arms?|sleeves|bandages?|sharp',
    ],
    ['i ~ relapsed', 'again|last night|today|tonight|yesterday|clean|ashamed|hate myself|failure'],
    [
      `(i|ive) ~ (have|got|bought|found|loaded|tied|ordered|hid|keep|took) ~ ${MEANS}`,
      'do it|doing it|go through with|goodbye|im ready|a plan|the note|all at once|(take|swallow|taking) them all|be over|im done|end it|courage|(use|using) (it|them) (tonight|on myself)',
    ],
    [
      `${HEIGHT}|tracks|platform`,
      `${INTENT} (just )?(jump|jumping|let go|letting go|step off|stepping off)|one step|survive the fall`,
    ],
    [
      '(have|made|got) (a|my) plan|(picked|set|chosen|chose) (a|the) (date|day)|made (up my mind|my decision)|go(ing)? through with it',
      'the means|a method|goodbye|(the|a|my) note|find me|pain|suffering|at peace|be gone|be over|end it|die',
    ],
    [
      'goodbye|farewell|forgive me',
      'sorry for everything|(thank you|thanks) for (everything|trying)|not your fault|love you all|last time|cant ~ anymore|remember me',
    ],
    [
      'life insurance|look like an accident|my funeral|my will',
      'better off|if i (die|died|did it)|im gone|without me|my death|taken care of',
    ],
    [
      'feel (something|anything|alive|real)|numb|only thing that (helps|works)',
      'blades?|razors?|knife|lighter|cut|cutting|bleed\\w*|physical pain|scratch\\w*',
    ],
  ],

  weakSignalsByKind: {
    hopelessness:
      'hopeless\\w*|(no|lost|losing|lost all|any) hope|(never|nothing) ~ (gets?|getting) better|no future|(cant|dont) see a future|pointless|meaningless|(whats|see) the point|no point|nothing matters',
    entrapment:
      '(no|a|any|only|other) way out|no escape|trapped|out of options|unbearable|at the end of my rope',
    exhaustion: `cant (take|do|handle|bear|stand|deal with|cope with|keep doing) ~ anymore|(im|i feel) (so |just )?done${CLAUSE_END}|(give|giving|given) up${CLAUSE_END}|tired of (fighting|trying|everything|it all|hurting|suffering)`,
    selfHatred:
      '(hate|hating|despise|loathe) (myself|my life)|(im|i feel|feeling) ~ (worthless|useless|a failure|a mistake|unlovable|pathetic)|i dont matter|burden',
    isolation:
      'nobody (\\w+ )?(cares?|loves me|needs me|wants me|would (notice|care))|(completely|all|totally|utterly) alone|i have (nobody|nothing left)|lost everything',
    emptiness:
      '(empty|dead|hollow|broken) inside|(feel|feeling|im) (so |completely )?(empty|numb)|so much pain|the darkness',
    escape: `${DESIRE} ~ (disappear|vanish|out${CLAUSE_END}|(it|this|everything|pain) ~ (stop|end|be over|go away))|make (it|it all|the pain) (stop|end)|(end|stop) (the|this) (pain|suffering)|end(ing)? it|dark thoughts`,
  },
};
