import { compareSubstances } from './substanceKey'
import { listSubstanceNames } from './substanceNames'

const compareNames = (first, second) =>
  compareSubstances(listSubstanceNames(first, ''), listSubstanceNames(second, ''))

describe('compareSubstances', () => {
  test.each([
    ['Sertralinum', 'Sertralini hydrochloridum'],
    ['Amlodipini besilas', 'Amlodipini maleas'],
    ['Esomeprazolum magnesicum trihydricum', 'Esomeprazolum'],
    ['Natrii valproas', 'Acidum valproicum'],
    ['Magnesii lactas', 'magnez'],
    ['Hederae helicis folii extractum siccum (4-8:1)', 'Hederae helicis extractum fluidum'],
    ['Valsartanum + Hydrochlorothiazidum', 'hydrochlorotiazyd + walsartan'],
    ['Metformini hydrochloridum', 'chlorowodorek metforminy'],
    ['Metformini hydrochloridum', 'metformin 500mg'],
    ['Acidum acetylsalicylicum', 'kwas acetylosalicylowy'],
    ['Acidum acetylsalicylicum', 'acetylsalicylic acid'],
    ['Acidum folicum', 'kwas foliowy'],
    ['Acidum ascorbicum', 'Witamina C'],
    ['Xylometazolini hydrochloridum', 'ksylometazolina'],
    ['Amoxicillinum', 'amoksycylina'],
    ['Diclofenacum natricum', 'diklofenak sodowy'],
    ['Natrii chloridum', 'sodium chloride'],
    ['Natrii chloridum', 'chlorek sodu'],
    ['Matricariae flos', 'Chamomillae anthodium'],
    ['Carbo medicinalis', 'węgiel aktywny'],
    ['Topiramatum', 'topiramate'],
    ['Paracetamolum', 'acetaminophen'],
    ['int-rac-alfa-Tocopherylis acetas', 'Tocopherolum'],
    ['DL-alpha-Tocopherolum', 'witamina E'],
    ['Cholecalciferolum', 'wit. D3 2000'],
    ['Cyanocobalaminum', 'witamina B 12'],
    ['Ibuprofenum', 'Ibuprofen 400'],
    ['Bromhexini hydrochloridum', 'bromoheksyna'],
    ['Quinaprilum', 'chinapryl'],
    ['Matricariae floris extractum', 'Chamomillae tinctura'],
    ['Acenocoumarolum', 'acenokumarol'],
    ['Natrii hydrogenocarbonas', 'Natrii hydrocarbonas'],
    ['Natrii hydrogenocarbonas', 'wodorowęglan sodu'],
    ['Magnesii hydroaspartas', 'wodoroasparaginian magnezu'],
    ['Hydrogenii peroxidum 30 per centum', 'woda utleniona'],
    ['Mometasoni furoas', 'furoinian mometazonu'],
    ['Morphini hemisulfas 2,5- hydricus', 'Morphini sulfas'],
    ['Camphora racemica', 'Camphorae spiritus'],
    ['Kalii chloridum Saszetka A:', 'Kalii chloridum'],
    ['Valerianae tinctura (1:5) ekstrahent-etanol 70st.', 'Valerianae radix'],
    ['Spongia tosta (6 CH) -', 'Spongia tosta 6CH'],
  ])('finds "%s" and "%s" the same', (first, second) => {
    expect(compareNames(first, second)).toBe('same')
  })

  test.each([
    ['Omeprazolum', 'Esomeprazolum'],
    ['Prednisonum', 'Prednisolonum'],
    ['Acidum folicum', 'Acidum folinicum'],
    ['Acidum salicylicum', 'Methylis salicylas'],
    ['Acidum cholicum', 'Colae extractum'],
    ['Morphini sulfas', 'Salbutamoli sulfas'],
    ['Kalii chloridum', 'Natrii chloridum'],
    ['Kalii chloridum', 'Kalii iodidum'],
    ['Magnesii sulfas', 'Ferrosi sulfas'],
    ['Magnesii lactas', 'Calcii lactas'],
    ['Zinci oxidum', 'Zinci gluconas'],
    ['Calcii carbonas', 'Calcii dobesilas'],
    ['Glyceroli trinitras', 'Glycerolum'],
    ['Fluticasoni furoas', 'Fluticasoni propionas'],
    ['Insulinum aspartum', 'Insulinum humanum'],
    ['Factor VII coagulationis', 'Factor VIII coagulationis'],
    ['Urticae folium', 'Urticae radix'],
    ['Fumariae herba', 'Thymi herba'],
    ['Acidum ascorbicum D6', 'Acidum ascorbicum'],
    ['Witamina B1', 'Witamina B12'],
    ['Witamina K1', 'Witamina K2'],
    ['Acidum salicylicum', 'Diethylamini salicylas'],
    ['Calcii polistyreni sulfonas', 'Natrii polistyreni sulfonas'],
    ['Benzathini benzylpenicillinum', 'Benzylpenicillinum kalicum'],
    ['Ornithini aspartas', 'Ornithini hydrochloridum'],
    ['Natrii hydrogenocarbonas', 'Natrii carbonas'],
    ['Kalii dihydrogenophosphas', 'Kalii hydrogenophosphas'],
    ['1-propanolum', '2-Propanolum'],
    ['Omega 3', 'Omega 6'],
    ['Krople doustne -', 'Krople doustne -'],
    ['Produkt złożony', 'Produkt złożony'],
    ['Extractum compositum (1:2)', 'Extractum compositum (1:2)'],
  ])('finds "%s" and "%s" unrelated', (first, second) => {
    expect(compareNames(first, second)).toBe('unrelated')
  })

  test.each([
    ['Ibuprofenum + Pseudoephedrini hydrochloridum', 'ibuprofen'],
    ['Ibuprofenum + Coffeinum', 'Paracetamolum + Coffeinum'],
    ['Crataegi fructus et Valerianae radix', 'Valerianae tinctura'],
    ['Bromhexinum + Extractum compositum', 'Bromhexinum'],
  ])('finds that "%s" and "%s" share a substance', (first, second) => {
    expect(compareNames(first, second)).toBe('shared')
  })
})
