/** The most common function of an ingredient in a formula. A role is never a rating. */
type IngredientRole =
  | 'antioxidant'
  | 'chelatingAgent'
  | 'cleansingAgent'
  | 'colorant'
  | 'emollient'
  | 'emulsifier'
  | 'exfoliant'
  | 'filmFormer'
  | 'fragrance'
  | 'hairConditioner'
  | 'humectant'
  | 'phAdjuster'
  | 'plantExtract'
  | 'powder'
  | 'preservative'
  | 'propellant'
  | 'skinConditioner'
  | 'solvent'
  | 'thickener'
  | 'uvFilter'
  | 'other';

export type GroupId =
  | 'fragranceMix1'
  | 'fragranceMix2'
  | 'euFragranceAllergens'
  | 'essentialOils'
  | 'parabens'
  | 'isothiazolinones'
  | 'formaldehydeReleasers'
  | 'lanolinDerivatives'
  | 'dryingAlcohols'
  | 'fattyAlcohols'
  | 'sulfates'
  | 'silicones'
  | 'chemicalUvFilters'
  | 'retinoids'
  | 'exfoliatingAcids'
  | 'alphaHydroxyAcids'
  | 'ceramides';

/** The first element of `names`, `ja` and `ko` is the most familiar name, which screens show. */
export interface CatalogIngredient {
  /** The INCI name, which is also the ingredient's id. */
  inci: string;
  role: IngredientRole;
  /** Other Latin-script names: common, US drug, colour index, patch-test and former INCI names. */
  names?: string[];
  /** Japanese cosmetic and quasi-drug label names. */
  ja?: string[];
  /** Korean label names and their former spellings. */
  ko?: string[];
  groups?: GroupId[];
}

export interface CatalogGroup {
  id: GroupId;
  name: string;
  names?: string[];
  ja: string[];
  ko: string[];
}
