import { getWordStem } from './spelling'

function createStemSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/).map(getWordStem))
}

/** Matches the stem of one of `words`, alone or after any of the folded `prefixes`. */
function createStemPattern(prefixes: string, words: string): RegExp {
  return new RegExp(`^(${prefixes}){0,2}(${[...createStemSet(words)].join('|')})$`)
}

/** Solvation, physical state, kind of preparation and implied prefixes, none of which identifies a substance. */
export const QUALIFIER_PATTERN = createStemPattern(
  'an|hemi|seskvi|mono|di|tri|tetra|penta|heksa|hepta|okta|deka|dodeka|bes|pol|iedno|dvu|troi',
  `hydricum hydrous wodny acidum et cum ad ex usum iniectabile solutio liquidum fluidum siccum
   spissum aquosum extractum intractum tinctura succus sirupus pulvis pulveratum raffinatum normatum
   quantificatum hydroalcoholicum micronisatum compositum recentis maceratio spirituosa unguentum
   pasta suppositoria leve ponderosum propanediolum typum int rac tert l`,
)

/** Acid residues and ester groups, which leave the active part of a molecule as it is. */
export const ANION_PATTERN = createStemPattern(
  'hemi|bi|di|tetra|sub|hidro|hidrogeno|hidrogen|glikero',
  `acetas aceponas acetonidum adipas aspartas axetilum benzoas besilas bromidum butyras camsilas
   carbonas chloridum cilexetilum citras cyclocarbonas decanoas edisilas embonas enantas esilas
   etexilatum fluoridum fumaras furoas glubionas gluconas hyclas hydroxidum iodidum isetionas lactas
   lactobionas lactogluconas malas maleas medoxomilum mesilas metilsulfas nitras orotas oxalas oxidum
   palmitas pamoas phosphas pivalas propionas silicas stearas succinas sulfas tartras tosilas
   undecanoas valeras xinafoas hcl isocaproas phenylpropionas resinas`,
)

/** Bases that form a salt of an active acid. */
export const COUNTER_ION_PATTERN = createStemPattern(
  'mono|di|tri|hemi',
  `natrium kalium calcium magnesium argininum lysinum lysinicum megluminum trometamolum olaminum
   epolaminum diethylammonium diethylaminum butylaminum erbuminum benzathinum`,
)

/** Elements and radicals, whose compounds are different substances. */
export const ELEMENT_STEMS = createStemSet(
  `aluminium ammonium argentum barium bismuthum carboneum chromium cuprum ferrum gallium
   hydrogenium lanthanum lithium manganum nitrogenium dinitrogenium selenium stannum strontium
   sulfur zincum benzylis dimethylis ethylis menthylis methylis`,
)

/** Minerals that are taken for the cation, and the organic anions that only carry it. */
export const SUPPLEMENT_STEMS = createStemSet('calcium ferrum kalium magnesium zincum')
export const CARRIER_PATTERN = createStemPattern(
  'hidro|hidrogeno',
  'aspartas citras fumaras glubionas gluconas lactas lactobionas lactogluconas orotas',
)

/** The esters of these are not cleaved in the body, so each is a substance of its own. */
export const STABLE_ESTER_STEMS = createStemSet('fluticasonum isosorbidum')

/** Plants of which one species and one part are used, so that a name may omit either. */
export const SINGLE_DRUG_PLANT_STEMS = createStemSet(
  'cimicifuga ginkgo hedera hypericum sabal silybum valeriana',
)

/** The substances that users know as vitamins, by the designator after the word. */
export const VITAMIN_NAMES: ReadonlyMap<string, string> = new Map([
  ['b1', 'thiaminum'],
  ['b2', 'riboflavinum'],
  ['b6', 'pyridoxinum'],
  ['b12', 'cyanocobalaminum'],
  ['c', 'ascorbicum'],
  ['d', 'colecalciferolum'],
  ['d3', 'colecalciferolum'],
])

/** Other names and inflections that do not share the stem of the Latin word. */
const SYNONYMS = {
  acetas: 'octan',
  acetylsalicylicum: 'aspirin',
  activatus: 'aktywny aktywowany leczniczy medicinalis',
  ascorbicum: 'askorbinowy',
  bromidum: 'bromek bromowodorek',
  calcium: 'calcicum wapń wapniowy',
  carbo: 'charcoal węgiel',
  carbonas: 'węglan',
  chloridum: 'chlorek chlorowodorek dichlorowodorek',
  citras: 'cytrynian',
  coffeinum: 'caffeine',
  cortex: 'corticis',
  cytisinum: 'cytisiniclinum',
  epinephrinum: 'adrenalinum',
  ferrum: 'ferrosi ferrous iron żelazo',
  flos: 'floris anthodium inflorescentia',
  fumaras: 'fumaran',
  furazidinum: 'furaginum',
  ginkgo: 'ginkgonis miłorząb',
  gluconas: 'glukonian',
  iodidum: 'jodek',
  kalium: 'kalicum potassium potasowy',
  lactas: 'mleczan',
  magnesium: 'magnesicum magnezowy',
  maleas: 'maleinian',
  matricaria: 'chamomilla rumianek',
  natrium: 'natricum dinatrii dinatricum sodium disodium sodowy',
  norepinephrinum: 'noradrenalinum',
  oxidum: 'tlenek',
  paracetamolum: 'acetaminophen',
  phosphas: 'fosforan',
  povidonum: 'polyvidonum',
  prasteronum: 'dehydroepiandrosteronum',
  propionas: 'propionian dipropionian',
  radix: 'radicis',
  semen: 'seminis',
  succinas: 'bursztynian',
  sulfas: 'siarczan',
  tartras: 'winian',
  valproicum: 'walproinowy walproinian',
  zincum: 'cynk',
}

export const CANONICAL_STEMS: ReadonlyMap<string, string> = new Map(
  Object.entries(SYNONYMS).flatMap(([word, synonyms]) =>
    Array.from(createStemSet(synonyms), stem => [stem, getWordStem(word)] as const),
  ),
)
