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
  'an|hemi|seskvi|mono|di|tri|tetra|penta|heksa|hepta|okta|deka|dodeka|bes|pol|iedno|dvu|troi|kstero|piekio|seskio|siedmio',
  `hydricum hydrous wodny acidum et cum ad ex usum iniectabile solutio liquidum fluidum siccum
   spissum aquosum extractum intractum tinctura succus sirupus pulvis pulveratum raffinatum normatum
   quantificatum hydroalcoholicum micronisatum compositum recentis maceratio spirituosa unguentum
   pasta suppositoria leve ponderosum propanediolum typum all int rac racemicum tert l dl
   spiritus officinalis purificatum virginale uwodniony sól`,
)

/** Acid residues and ester groups, which leave the active part of a molecule as it is. */
export const ANION_PATTERN = createStemPattern(
  'hemi|bi|di|tetra|sub|hidro|glikero',
  `acetas aceponas acetonidum adipas aspartas axetilum benzoas besilas bromidum butyras camsilas
   carbonas chloridum cilexetilum citras cyclocarbonas decanoas edisilas embonas enantas esilas
   etexilatum fluoridum fumaras furoas glubionas gluconas hyclas hydroxidum iodidum isetionas lactas
   lactobionas lactogluconas malas maleas medoxomilum mesilas metilsulfas nitras orotas oxalas oxidum
   palmitas pamoas phosphas pivalas propionas silicas stearas succinas sulfas tartras tosilas
   undecanoas valeras xinafoas hcl isocaproas phenylpropionas resinas etabonas`,
)

/** Bases that form a salt of an active acid. */
export const COUNTER_ION_PATTERN = createStemPattern(
  'mono|di|tri|hemi',
  `natrium kalium calcium magnesium argininum lysinum lysinicum megluminum trometamolum olaminum
   epolaminum diethylammonium diethylaminum butylaminum erbuminum benzathinum`,
)

/** Elements and radicals, whose compounds are different substances. */
export const ELEMENT_STEMS = createStemSet(
  `aluminium ammonium argentum barium bismuthum carboneum chromium cobaltum cuprum ferrum gallium
   hydrogenium lanthanum lithium manganum nitrogenium dinitrogenium selenium stannum strontium
   sulfur zincum benzylis dimethylis ethylis menthylis methylis`,
)

/** Minerals that are taken for the cation, and the organic anions that only carry it. */
export const SUPPLEMENT_STEMS = createStemSet('calcium ferrum kalium magnesium zincum')
export const CARRIER_PATTERN = createStemPattern(
  'hidro',
  'aspartas citras fumaras glubionas gluconas lactas lactobionas lactogluconas orotas',
)

/** Each ester or salt of these is a substance of its own: it is not cleaved, or both parts act. */
export const STABLE_COMPOUND_STEMS = createStemSet(
  'fluticasonum isosorbidum polystyrenum salicylicum',
)

/** Salts that are a different drug from the other salts of their base. */
export const DISTINCT_SALTS = ['benzathinum benzylpenicillinum', 'ornithinum aspartas'].map(name =>
  Array.from(createStemSet(name)),
)

/** Plants of which one species and one part are used, so that a name may omit either. */
export const SINGLE_DRUG_PLANT_STEMS = createStemSet(
  'calendula cimicifuga ginkgo hedera hypericum matricaria sabal silybum valeriana',
)

/** The substances that users know as vitamins, by the designator after the word. */
export const VITAMIN_NAMES: ReadonlyMap<string, string> = new Map([
  ['a', 'retinolum'],
  ['b1', 'thiaminum'],
  ['b2', 'riboflavinum'],
  ['b3', 'nicotinamidum'],
  ['b6', 'pyridoxinum'],
  ['b7', 'biotinum'],
  ['b9', 'folicum'],
  ['b12', 'cyanocobalaminum'],
  ['c', 'ascorbicum'],
  ['d', 'colecalciferolum'],
  ['d3', 'colecalciferolum'],
  ['e', 'tocopherolum'],
  ['h', 'biotinum'],
  ['k', 'phytomenadionum'],
  ['k1', 'phytomenadionum'],
  ['pp', 'nicotinamidum'],
])

/** Whole names, normalized, that do not translate word by word. */
export const TRIVIAL_NAMES: ReadonlyMap<string, string> = new Map([
  ['alcohol ethylicus', 'ethanolum'],
  ['alcohol isopropylicus', '2-propanolum'],
  ['asa', 'acetylsalicylicum'],
  ['nitrogliceryna', 'glyceroli trinitras'],
  ['nitroglycerin', 'glyceroli trinitras'],
  ['oleum camphoratum', 'camphora'],
  ['povidone iodine', 'povidonum iodinatum'],
  ['sol fizjologiczna', 'natrii chloridum'],
  ['woda utleniona', 'hydrogenii peroxidum'],
])

/** Other names, inflections and the register's misspellings, which lack the stem of the Latin word. */
const SYNONYMS = {
  acetas: 'octan',
  acetylsalicylicum: 'aspirin',
  activatus: 'aktywny aktywowany leczniczy medicinalis activated',
  ascorbicum: 'askorbinowy',
  aspartas: 'asparaginian asparaginicum',
  besilas: 'bezylan',
  bromidum: 'bromek bromowodorek',
  butylbromidum: 'butylobromek',
  butyras: 'maślan',
  calcium: 'calcicum wapń wapniowy',
  carbo: 'charcoal węgiel',
  carbonas: 'węglan',
  chloridum: 'chlorek chlorowodorek dichlorowodorek hydrochloricum',
  citras: 'cytrynian',
  coffeinum: 'caffeine',
  cortex: 'corticis',
  cromoglicas: 'kromoglikan',
  cuprum: 'miedź',
  cytisinum: 'cytisiniclinum',
  epinephrinum: 'adrenalinum',
  etexilatum: 'eteksylan',
  ferrum: 'ferrosi ferrous iron żelazo',
  flos: 'floris anthodium inflorescentia',
  fluoridum: 'fluorek',
  fumaras: 'fumaran',
  furazidinum: 'furaginum',
  furoas: 'furoinian',
  ginkgo: 'ginkgonis miłorząb',
  gluconas: 'glukonian',
  glycerolum: 'glyceryl gliceryna',
  gonadotropinum: 'gonadotrophinum',
  guaifenesinum: 'gwajafenezyna gwajfenezyna',
  hedera: 'bluszcz',
  humanum: 'ludzki',
  hydrogenium: 'wodoru',
  hydroxidum: 'wodorotlenek',
  hypericum: 'dziurawiec dziurawca',
  iodidum: 'jodek',
  iodinatum: 'jodowany',
  kalium: 'kalicum potassium potasowy',
  lactas: 'mleczan',
  magnesium: 'magnesicum magnezowy',
  maleas: 'maleinian',
  matricaria: 'chamomilla rumianek',
  mesilas: 'mezylan',
  natrium: 'natricum dinatrii dinatricum sodium disodium sodowy',
  nitras: 'azotan',
  norepinephrinum: 'noradrenalinum',
  oxidum: 'tlenek',
  paliperidonum: 'paraperidonum',
  palmitas: 'palmitynian',
  paracetamolum: 'acetaminophen',
  peroxidum: 'nadtlenek',
  phosphas: 'fosforan',
  pitavastatinum: 'pitavastinum',
  povidonum: 'polyvidonum',
  prasteronum: 'dehydroepiandrosteronum',
  propionas: 'propionian dipropionian',
  radix: 'radicis',
  rutosidum: 'rutyna',
  salbutamolum: 'albuterol',
  salicylas: 'salicylan',
  semen: 'seminis',
  sertralinum: 'sertalinum',
  silybum: 'ostropest',
  succinas: 'bursztynian',
  sulfas: 'siarczan półsiarczan',
  tartras: 'winian',
  tocopherolum: 'tocopherylis',
  urea: 'mocznik',
  valeras: 'walerianian',
  valeriana: 'kozłek kozłka',
  valproicum: 'walproinowy walproinian',
  zincum: 'cynk',
}

export const CANONICAL_STEMS: ReadonlyMap<string, string> = new Map(
  Object.entries(SYNONYMS).flatMap(([word, synonyms]) =>
    Array.from(createStemSet(synonyms), stem => [stem, getWordStem(word)] as const),
  ),
)
