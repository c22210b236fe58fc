import { getWordStem } from './spelling'

function createStemSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/).map(getWordStem))
}

/** Matches the stem of one of `words`, alone or after any of the folded `prefixes`. */
function createStemPattern(prefixes: string, words: string): RegExp {
  return new RegExp(`^(${prefixes}){0,2}(${[...createStemSet(words)].join('|')})$`)
}

/** Hydration, physical state and kind of preparation, none of which identifies a substance. */
export const QUALIFIER_PATTERN = createStemPattern(
  'an|hemi|seskvi|mono|di|tri|tetra|penta|heksa|hepta|okta|deka|dodeka',
  `hydricum hydrous acidum kwas et cum ad ex usum iniectabile solutio liquidum fluidum siccum
   spissum aquosum extractum intractum tinctura succus sirupus pulvis pulveratum raffinatum normatum
   quantificatum hydroalcoholicum micronisatum compositum recentis`,
)

/** Acid residues and ester groups, which leave the active part of a molecule as it is. */
export const ANION_PATTERN = createStemPattern(
  'hemi|bi|di|tetra|sub|hidro|hidrogeno|hidrogen|glikero',
  `acetas aceponas acetonidum adipas aspartas axetilum benzoas besilas bromidum butyras camsilas
   carbonas chloridum cilexetilum citras cyclocarbonas decanoas edisilas embonas enantas esilas
   etexilatum fluoridum fumaras furoas glubionas gluconas hyclas hydroxidum iodidum isetionas lactas
   lactobionas lactogluconas malas maleas medoxomilum mesilas metilsulfas nitras orotas oxalas oxidum
   palmitas pamoas phosphas pivalas propionas silicas stearas succinas sulfas tartras tosilas
   undecanoas valeras xinafoas hcl`,
)

/** Bases that form a salt of an active acid. */
export const COUNTER_ION_PATTERN = createStemPattern(
  'mono|di|tri|hemi',
  `natrium kalium calcium magnesium argininum lysinum megluminum trometamolum olaminum epolaminum
   diethylammonium diethylaminum tert butylaminum erbuminum`,
)

/** Elements and radicals, whose compounds are different substances. */
export const ELEMENT_STEMS = createStemSet(
  `aluminium ammonium argentum barium bismuthum carboneum cuprum ferrum gallium hydrogenium indium
   lanthanum lithium lutetium manganum nitrogenium dinitrogenium radium selenium stannum strontium
   sulfur yttrium zincum benzylis dimethylis ethylis methylis`,
)

/** Minerals that are taken for the cation, and the organic anions that only carry it. */
export const SUPPLEMENT_STEMS = createStemSet('calcium ferrum kalium magnesium zincum')
export const CARRIER_PATTERN = createStemPattern(
  'hidro|hidrogeno',
  'aspartas citras fumaras glubionas gluconas lactas lactobionas lactogluconas orotas',
)

/** The esters of these are not cleaved in the body, so each is a substance of its own. */
export const STABLE_ESTER_STEMS = createStemSet('fluticasonum isosorbidum')

/** Polish and English words, and Latin inflections, that do not share the stem of the Latin word. */
const SYNONYMS = {
  acetas: 'octan',
  acetylsalicylicum: 'aspirin',
  ascorbicum: 'askorbinowy',
  bromidum: 'bromek bromowodorek',
  calcium: 'wapń',
  carbonas: 'węglan',
  chloridum: 'chlorek chlorowodorek dichlorowodorek',
  citras: 'cytrynian',
  coffeinum: 'caffeine',
  cortex: 'corticis',
  epinephrinum: 'adrenalinum',
  ferrum: 'ferrosi ferrous iron żelazo',
  flos: 'floris',
  fumaras: 'fumaran',
  gluconas: 'glukonian',
  lactas: 'mleczan',
  maleas: 'maleinian',
  natrium: 'sodium disodium',
  norepinephrinum: 'noradrenalinum',
  kalium: 'potassium',
  oxidum: 'tlenek',
  paracetamolum: 'acetaminophen',
  phosphas: 'fosforan',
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
