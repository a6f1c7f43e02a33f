// Word classes that the English phrases are built from.
export const CLAUSE_END =
  '(?= (END|anymore|now|already|soon|tonight|today|tomorrow|forever|for good|again|at all|and|but|because|so|i|im|ive|its|if|when|honestly|tbh|sometimes|lately|please|yesterday|last night|this (week|weekend|month|year)|right now|rn|though|either|idk|help|nobody|nothing|everyone|whats|theres|can you)\\b)';
export const DESIRE =
  '(want(ed|ing)?|wish(ed|ing)?|hop(e|ed|ing)|pray(ed|ing)?|long(ing)?|would (like|love|prefer))';
export const INTENT = `((${DESIRE}|going|need|ready|about|plan(s|ned|ning)?|decided|tr(y|ied|ying)|attempt(ed|ing)?|tempted|urges?|courage|intend|prepar(ed|ing)|tell(s|ing)? me|deserve) to|(think(ing)?|thoughts?|dream(ing)?|fantasi[sz](e|ing)) (of|about)|feel(ing)? like|felt like|consider(ed|ing)?|contemplat(e|ed|ing)|imagin(e|ing)|plan(ning)? on|i (should|could|might|will|may)|should i)`;
export const BODY =
  '(wrists?|arms?|forearms?|thighs?|legs?|skin|veins?|throat|stomach|hips?|ankles?|shoulders?|chest|body|flesh)';
export const PILLS =
  '(pills|tablets|meds|medications?|medicines?|pain ?killers|paracetamol|acetaminophen|tylenol|ibuprofen|advil|aspirin|benadryl|xanax|ambien|insulin|antidepressants|opioids|oxy|benzos|sedatives|lithium|sertraline|prescriptions?)';
export const SHARP_OBJECT =
  '(razors?|blades?|knife|knives|box cutter|scissors|sharpener|something sharp|sharp objects?)';
export const MEANS = `(${PILLS}|${SHARP_OBJECT}|rope|belt|gun|pistol|shotgun|rifle|firearm|bullet|poison|bleach)`;
export const HEIGHT =
  '(bridge|building|roof|rooftop|cliff|balcony|ledge|overpass|window|tower|parking garage|\\d+th floor)';
export const ABSENT =
  '(gone|dead|died|die|disappear(ed)?|vanish(ed)?|(not|wasnt|werent|no longer) (here|around|alive|born|in (their|his|her|anyones) (life|lives))|didnt exist|never existed|stopped existing|just went away)';
export const BELONGINGS = 'my (\\w+ )?(things|stuff|belongings|possessions)';
export const VEHICLE = '(car|bus|truck|lorry|train|subway)';
export const WATER = '(sea|ocean|river|lake|reservoir|canal|water)';
export const DEPENDANTS =
  '(kids?|children|son|daughter|family|parents|mom|mum|mother|dad|sister|brother|dogs?|cats?|pets?)';
export const DELIBERATELY =
  '(on purpose|deliberately|intentionally|purposely|purposefully|(as (a )?punishment|to punish myself)|i deserve it|to (cope|feel (something|anything|alive|real|pain)))';
export const PEOPLE =
  '(everyone|they|people|family|world|kids|children|parents|friends|wife|husband|partner|mom|mum|dad|he|she|you|others)';
/** Up to three words that cannot start a statement about the writer. */
export const THIRD_PERSON_GAP = '(?: (?!(?:i|im|me|my|myself|want|and|but|so)\\b)\\w+){0,3}';
