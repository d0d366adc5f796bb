/** Stands for a comma inside a name during the split. Normalised text has no full-width comma. */
const INNER_COMMA = '，';
const INNER_COMMAS = /，/g;
const COMMAS = /,/g;
const CONTEXT_LENGTH = 30;

/** `Iron Oxides (CI 77491, CI 77492)`. A longer or unclosed bracket does not hold a name together. */
const SHORT_BRACKET = /\([^()]{1,80}\)/g;
const COMMA_BEFORE_LOCANT = /,(?= ?\d|N'?-)/g;

/** The text before and after a comma that belongs to a name or a number. */
const INNER_COMMA_CONTEXTS = [
  // `1,2-Hexanediol`, `1, 2-Hexanediol`
  { before: /(?:^|[,;:.•·|@()[\]】>]|成分|성분| -) ?\d$/, after: /^ ?\d(?![\d.%])|^\d\d-/ },
  // `2-Nitropropane-1,3-Diol`, but not `Tripeptide-1,1,2-Hexanediol` or `Blue 1,3-O-Ethyl…`
  { before: /\D1$/, after: /^ ?[2-9][- ]?[^,]{0,12}(?:di|glycol|ジ|グリコ|다이|디)/i },
  // `Toluene-2,5-Diamine`, `Ethyl 3,5,5-Trimethylhexanoate`, but not `Red 7,2,3-Butanediol`
  { before: /[ -][2-8]$/, after: /^(?:2|[3-9](?:,\d)*)-[a-z]{0,8}(?:di|tri|tetra|ジ|다이|디)/i },
  // `2,5 %`, `1,000,000 ppm`
  { before: /(?:^|[^\d-])\d{1,3}$/, after: /^\d+(?:,\d{3})*(?:\.\d+)? ?(?:%|pp[mb]|mg|iu)/i },
  // `C12,13 Pareth-3`
  { before: /C\d\d?$/, after: /^\d\d(?!\d)/ },
  // `N,N-Dimethyl`
  { before: /\bN$/, after: /^N/ },
];

function isInnerComma(line: string, offset: number): boolean {
  const textBefore = line.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
  const textAfter = line.slice(offset + 1, offset + CONTEXT_LENGTH);
  return INNER_COMMA_CONTEXTS.some(
    ({ before, after }) => after.test(textAfter) && before.test(textBefore),
  );
}

/** Splits one line of normalised text at the commas that separate ingredients. */
export function splitAtCommas(line: string): string[] {
  if (!line.includes(',')) return [line];
  return line
    .replace(COMMA_BEFORE_LOCANT, (comma, offset: number) =>
      isInnerComma(line, offset) ? INNER_COMMA : comma,
    )
    .replace(SHORT_BRACKET, (bracket) => bracket.replace(COMMAS, INNER_COMMA))
    .split(',')
    .map((part) => (part.includes(INNER_COMMA) ? part.replace(INNER_COMMAS, ',') : part));
}
