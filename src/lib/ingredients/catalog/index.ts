import { ADDED_FRAGRANCE_ALLERGENS } from './data/addedFragranceAllergens';
import { ALGAE_AND_FUNGI } from './data/algaeAndFungi';
import { AMINO_ACIDS } from './data/aminoAcids';
import { ANTIOXIDANTS } from './data/antioxidants';
import { CHEMICAL_UV_FILTERS } from './data/chemicalUvFilters';
import { CITRUS_ESSENTIAL_OILS } from './data/citrusEssentialOils';
import { CLEANSING_AGENTS } from './data/cleansingAgents';
import { COMPLEX_ESTERS } from './data/complexEsters';
import { DYES } from './data/dyes';
import { EMULSIFIERS } from './data/emulsifiers';
import { ESTERS } from './data/esters';
import { ETHOXYLATED_EMULSIFIERS } from './data/ethoxylatedEmulsifiers';
import { EXFOLIANTS } from './data/exfoliants';
import { FATTY_ACIDS } from './data/fattyAcids';
import { FATTY_ALCOHOLS } from './data/fattyAlcohols';
import { FERMENTS } from './data/ferments';
import { FLORAL_ESSENTIAL_OILS } from './data/floralEssentialOils';
import { FLOWER_EXTRACTS } from './data/flowerExtracts';
import { FRAGRANCE_ALLERGEN_EXTRACTS } from './data/fragranceAllergenExtracts';
import { FRAGRANCE_ALLERGENS } from './data/fragranceAllergens';
import { FRAGRANCES } from './data/fragrances';
import { FRUIT_AND_NUT_OILS } from './data/fruitAndNutOils';
import { FRUIT_EXTRACTS } from './data/fruitExtracts';
import { GUMS } from './data/gums';
import { HAIR_CONDITIONERS } from './data/hairConditioners';
import { HAIR_DYES } from './data/hairDyes';
import { HERB_ESSENTIAL_OILS } from './data/herbEssentialOils';
import { HERB_EXTRACTS } from './data/herbExtracts';
import { HUMECTANTS } from './data/humectants';
import { HYDROCARBONS_AND_WAXES } from './data/hydrocarbonsAndWaxes';
import { LANOLIN } from './data/lanolin';
import { LEAF_EXTRACTS } from './data/leafExtracts';
import { LIGHT_STABILISERS } from './data/lightStabilisers';
import { MODIFIED_SILICONES } from './data/modifiedSilicones';
import { ORGANIC_POWDERS } from './data/organicPowders';
import { PEPTIDES_AND_PROTEINS } from './data/peptidesAndProteins';
import { PH_ADJUSTERS_AND_CHELATORS } from './data/phAdjustersAndChelators';
import { PIGMENTS } from './data/pigments';
import { POLYGLYCERYL_EMULSIFIERS } from './data/polyglycerylEmulsifiers';
import { POLYMERS } from './data/polymers';
import { POWDERS } from './data/powders';
import { PRESERVATIVE_FAMILIES } from './data/preservativeFamilies';
import { PRESERVATIVES } from './data/preservatives';
import { RESINS } from './data/resins';
import { RETINOIDS } from './data/retinoids';
import { ROOT_AND_BARK_EXTRACTS } from './data/rootAndBarkExtracts';
import { SALTS_AND_ADDITIVES } from './data/saltsAndAdditives';
import { SEED_EXTRACTS } from './data/seedExtracts';
import { SEED_OILS } from './data/seedOils';
import { SILICONE_CONDITIONERS } from './data/siliconeConditioners';
import { SILICONE_EMULSIFIERS } from './data/siliconeEmulsifiers';
import { SILICONE_FLUIDS } from './data/siliconeFluids';
import { SILICONE_POLYMERS } from './data/siliconePolymers';
import { SKIN_CONDITIONERS } from './data/skinConditioners';
import { SKIN_LIPIDS } from './data/skinLipids';
import { SOLVENTS } from './data/solvents';
import { SPICE_ESSENTIAL_OILS } from './data/spiceEssentialOils';
import { SUGARS } from './data/sugars';
import { SULFATES } from './data/sulfates';
import { VITAMINS } from './data/vitamins';
import { WOOD_ESSENTIAL_OILS } from './data/woodEssentialOils';
import type { CatalogIngredient } from './types';

export { CATALOG_GROUPS } from './groups';

export const CATALOG_INGREDIENTS: CatalogIngredient[] = [
  ...ADDED_FRAGRANCE_ALLERGENS,
  ...ALGAE_AND_FUNGI,
  ...AMINO_ACIDS,
  ...ANTIOXIDANTS,
  ...CHEMICAL_UV_FILTERS,
  ...CITRUS_ESSENTIAL_OILS,
  ...CLEANSING_AGENTS,
  ...COMPLEX_ESTERS,
  ...DYES,
  ...EMULSIFIERS,
  ...ESTERS,
  ...ETHOXYLATED_EMULSIFIERS,
  ...EXFOLIANTS,
  ...FATTY_ACIDS,
  ...FATTY_ALCOHOLS,
  ...FERMENTS,
  ...FLORAL_ESSENTIAL_OILS,
  ...FLOWER_EXTRACTS,
  ...FRAGRANCE_ALLERGEN_EXTRACTS,
  ...FRAGRANCE_ALLERGENS,
  ...FRAGRANCES,
  ...FRUIT_AND_NUT_OILS,
  ...FRUIT_EXTRACTS,
  ...GUMS,
  ...HAIR_CONDITIONERS,
  ...HAIR_DYES,
  ...HERB_ESSENTIAL_OILS,
  ...HERB_EXTRACTS,
  ...HUMECTANTS,
  ...HYDROCARBONS_AND_WAXES,
  ...LANOLIN,
  ...LEAF_EXTRACTS,
  ...LIGHT_STABILISERS,
  ...MODIFIED_SILICONES,
  ...ORGANIC_POWDERS,
  ...PEPTIDES_AND_PROTEINS,
  ...PH_ADJUSTERS_AND_CHELATORS,
  ...PIGMENTS,
  ...POLYGLYCERYL_EMULSIFIERS,
  ...POLYMERS,
  ...POWDERS,
  ...PRESERVATIVE_FAMILIES,
  ...PRESERVATIVES,
  ...RESINS,
  ...RETINOIDS,
  ...ROOT_AND_BARK_EXTRACTS,
  ...SALTS_AND_ADDITIVES,
  ...SEED_EXTRACTS,
  ...SEED_OILS,
  ...SILICONE_CONDITIONERS,
  ...SILICONE_EMULSIFIERS,
  ...SILICONE_FLUIDS,
  ...SILICONE_POLYMERS,
  ...SKIN_CONDITIONERS,
  ...SKIN_LIPIDS,
  ...SOLVENTS,
  ...SPICE_ESSENTIAL_OILS,
  ...SUGARS,
  ...SULFATES,
  ...VITAMINS,
  ...WOOD_ESSENTIAL_OILS,
];
