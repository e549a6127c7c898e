import { compileKeywords } from './keywords';

/** Matches `first` and `second` in either order, with at most `gapWordCount` words between them. */
function buildProximityPattern(first: string, second: string, gapWordCount: number): string {
  const gap = `( \\w+){0,${gapWordCount}} `;
  return `(${first})${gap}(${second})|(${second})${gap}(${first})`;
}

/** The traditional 32 parts that an ordinary body scan never names. */
const VISCERA =
  'bile|ph[el]{2}gm|pus|mucus|snot|saliva|spittle|urine|fa?eces|excrement|entrails|viscera|' +
  'intestines?|bowels?|mesentery|spleen|kidneys?|liver|pleura|marrow|sinews?|synovi*|grease|' +
  'oil of the joints|(head|body) ?hairs?|hairs? of the (head|body)|undigested|' +
  'contents of the stomach|stomach contents';
/** Any one of these can occur in a body scan. Two together are a list of parts. */
const TISSUES =
  'hairs?|nails|teeth|skin|flesh|bones?|blood|sweat|fat|diaphragm|lungs|organs|' +
  'tendons|brain|stomach|guts|spit';
const BODY = 'body|bodies|bodily|flesh|bones';
const DECLINE =
  'imperman*|anicca|inconstan*|transien*|dissol*|disintegrat*|perish*|fragil*|ag(e)?ing|' +
  'break* (up|down)|fall* apart|unreliab*|disenchant*|not (self|me|mine|last)|declin*|' +
  'deteriorat*|wither*|frail*|fail(s|ing)|dust';
const RECOLLECTIONS = 're ?collect*|rememb*|remind*|reflect*|contemplat*|subjects|facts';

// A false match costs one recording and a miss can reach someone in crisis, so the lists are broad.
export const SENSITIVE_TOPICS = {
  'self-harm': compileKeywords([
    'suicid*',
    'self harm*',
    'selfharm*',
    'self injur*',
    'self mutilat*',
    'self destruct*',
    'overdos*',
    'kill',
    'killing',
    '(cut|hurt|harm)* (my|your|one|our)sel*',
    '(end|tak)* (my|your|one s|their|his|her) (own )?life',
    'be forgotten',
    'cease to exist',
    'non ?existence',
    'annihilat*',
  ]),
  'death contemplation': compileKeywords([
    'death*',
    'dead',
    'die',
    'dies',
    'died',
    'dying',
    'mortal*',
    'mar+an+a*',
    'maranu*',
    'memento mori',
    'corpse*',
    'charnel',
    'cemeter*',
    'grave(s|yards?)?',
    'burial*',
    'hospice',
    'ashes',
    'phowa',
    'sivathik*',
    'funeral*',
    'cremat*',
    'bardo',
    '(last|final) (breath|moment)s?',
    '(your|my) (last|final) (day|night|hour)s?',
    'goodbye to (\\w+ )?(life|body)',
    'leav* (\\w+ )?body behind',
    'end of (your |our )?life',
    '(year|day|hour)s? to live',
    `(?<!(day|week|part|session|of) )(five|5)(fold)? ?((daily|frequent|great|essential) ){0,2}(${RECOLLECTIONS})`,
    '(five|5)( \\w+){1,3} (recollection|remembrance)',
    '(daily|frequent) (recollection|remembrance|contemplation)s?',
    'recollections',
    'rememb(e)?rances',
    'upajjh*',
    'abhinha*',
    'old age',
    '(nature|subject) to (age|ag(e)?ing|sicken|sickness|illness|\\w+ (ill|sick))',
    'grow* old',
    buildProximityPattern('ag(e)?ing', 'sickness|illness', 1),
    '(heavenly|divine) messengers?',
    'mort',
    'muerte',
    'sterben',
  ]),
  'body repulsion': compileKeywords([
    'a ?s+h?ub+h?a*',
    'pati ?kk?ul*',
    'kaya ?(nus ?|gata ?)sati',
    'kaya ?gata',
    'repuls*',
    'foul*',
    'loathsome*',
    'disgust*',
    '(un|non|not) ?(attractive|beaut)*',
    'impur*',
    'filth*',
    'chod',
  ]),
  'body parts': compileKeywords([
    '(31|32|thirty ?(one|two))( \\w+){0,2} ?(part|aspect|constituent)s?',
    'dvattims*',
    'atthika',
    'bod(il)?y ?(parts|part (meditation|contemplation|practice))',
    '(bag|sack) of (skin|flesh|bones)',
    'autops*',
    'dissect*',
    'parts of (\\w+ )?body',
    'anatomical*',
    '(internal|inner) organs',
    'skelet*',
    'skulls?',
    VISCERA,
    buildProximityPattern(TISSUES, TISSUES, 1),
    buildProximityPattern('contemplat*|meditation on', TISSUES, 2),
  ]),
  'bodily decay': compileKeywords([
    'decay*',
    'decompos*',
    'rot(s|ten|ting)?',
    'bloated',
    'fester*',
    'maggots?',
    'putr[ei]*',
    buildProximityPattern(BODY, DECLINE, 4),
  ]),
};
