import { isCatalogKey } from '../catalogIndex';
import { removeAnnotations } from './brackets';
import { toLookupKey } from '../text/lookupKey';

/** A slash or backslash outside round brackets. */
export const SLASH = /[\\/](?![^()]{0,80}\))/;
/** `Aqua / Water` and `Water\Aqua`. An INCI name has neither form. */
const SYNONYM_SLASH = / \/ |\\/;
const SINGLE_WORD = /^[a-z\u00c0-\u024f]{4,}$/i;
/** The last word of `Styrene/Acrylates Copolymer` or `Lactobacillus/Honey Ferment` covers all parts. */
const SHARED_HEAD = /polym[eè]r|ferment|esters|polypeptide|ポリマ|重合体|発酵|폴리머|발효/i;
/** The second acid of a mixed ester: `Glyceryl Oleate/Citrate`. */
const ESTER_SUFFIX = /^[a-z]+ate$/i;

export function getLastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1).toLowerCase();
}

/** True when `parts` are the components of one substance and not names of their own. */
export function isCompoundName(parts: readonly string[]): boolean {
  const lastPart = parts[parts.length - 1].trim();
  return ESTER_SUFFIX.test(lastPart) || (SHARED_HEAD.test(lastPart) && !SHARED_HEAD.test(parts[0]));
}

/** Splits `Aqua/Water/Eau` into its names and leaves `Caprylic/Capric Triglyceride` whole. */
export function splitSynonyms(name: string): string[] {
  if (!SLASH.test(name) || isCatalogKey(toLookupKey(removeAnnotations(name)))) return [name];
  const parts = name.split(SLASH);
  const plainParts = parts.map(removeAnnotations);
  if (isCompoundName(plainParts)) return [name];
  const areSynonyms =
    SYNONYM_SLASH.test(name) ||
    plainParts.some((part) => isCatalogKey(toLookupKey(part))) ||
    plainParts.every((part) => SINGLE_WORD.test(part)) ||
    plainParts.every((part) => getLastWord(part) === getLastWord(plainParts[0]));
  return areSynonyms ? parts : [name];
}
