/** Packs of the invented products in `report.csv`, in the form that `parsePackCode` returns. */
export const FIXTURE_GTINS = {
  /** Paracetamol X 500 mg, 20 tablets, product 100123. */
  paracetamol: '5901234123457',
  /** Paracetamol X 500 mg, 50 tablets. */
  paracetamolLargePack: '5901234001021',
  /** Paracetamol X 500 mg, 100 tablets. */
  deregisteredPack: '5901234001038',
  /** Febrinol 500 mg. Its documents start with an XMP block. */
  paracetamolOtherBrand: '5901234002011',
  /** Febrinol Junior 120 mg/5 ml. */
  paracetamolSuspension: '5901234003018',
  /** Grypolen Max: paracetamol and two other substances. */
  placeholderCommonName: '5901234005012',
  /** Dolvira Duo: ibuprofen and paracetamol. */
  combination: '5901234006019',
  /** Dolvira 200 mg. */
  ibuprofen: '5901234007016',
  /** Dolvira dla dzieci. */
  parallelImport: '5901234009010',
  /** Glikoren 500, 30 tablets. */
  metformin: '5901234010016',
  /** Nosalen and Okulatan. */
  sharedByTwoProducts: '5901234999014',
  /** Semavora. */
  withoutDocuments: '5901234031011',
  /** Semavora. Only the report lists this code. */
  foreignPack: '4001234000015',
  /** Krople żołądkowe Łąkowe. */
  combinedLeaflet: '5901234035019',
  /** Elektrolen z potasem. */
  longName: '5901234037013',
  /** Febrinol Vet. */
  veterinary: '5901234040013',
  /** A valid code that no product has. */
  unregistered: '5901234998017',
} as const
