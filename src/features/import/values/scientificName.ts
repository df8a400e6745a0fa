import { capitalizeText } from '@/core/text/capitalizeText';

const WORD = /^[a-zë]{2,}$/i;
/** A stray digit or punctuation mark after the epithet is a typing error. */
const EPITHET = /^([a-zë][a-zë-]*[a-zë])[\d.,;]*$/i;
/** Leaves out -o, which ends few epithets and many Italian names. */
const LATIN_ENDING = /(?:a|ae|i|um|us|is|es|as|ns|os|ps|x|or|er|on|ale|are|ense|tre)$/i;
/** As in `PARUS MAJOR` and `Erica Carnea`. */
const CAPITALIZED_EPITHET = /^[A-Z-]{3,}$|(?:a|ae|ii|[^a]u[ms]|is|pes|ens)$/;
const HYBRID_SIGN = /^[x×]$/i;
/** These words replace the epithet, or cast doubt on it. */
const UNDETERMINED = /^(?:spp?|spec|species|indet|cf|aff|nr|sect|subg|subgen|gen|hybride?)\.?\d*$/i;
const AUTHOR_PARTICLE = /^(?:de|van|von|du|la|le)$/;
/** Groups: first name, second name. */
const NAME_PAIR = /^([^(]+?) (?:\(|[-–] )([^()]+)\)?$/;
const SUBGENUS = /^(\S+) \([A-Z][a-z]+\)(?= [a-z])/;

/**
 * Reduces a name to the species or the group that it certainly denotes, in the form that
 * `inferLineage` reads: `Motacilla alba alba / yarrellii` becomes `Motacilla alba`, and
 * `Empidonax alnorum/traillii` becomes `Empidonax sp.`. Other text is returned unchanged.
 */
export function reduceScientificName(name: string): string {
  const [firstWord = '', secondWord = '', thirdWord = ''] = name
    .replace(SUBGENUS, '$1')
    .replace(/[/×]/g, ' $& ')
    .trim()
    .split(/[\s_]+/);
  if (!WORD.test(firstWord) || secondWord === '/') return name;

  const genus = capitalizeText(firstWord.toLowerCase());
  if (UNDETERMINED.test(secondWord) || secondWord.endsWith('?') || thirdWord === '?')
    return `${genus} sp.`;
  if (HYBRID_SIGN.test(secondWord)) {
    return /^[a-zë-]+$/.test(thirdWord) ? `${genus} × ${thirdWord}` : name;
  }

  const epithet = readEpithet(secondWord, thirdWord);
  if (epithet === null) return genus;
  const isPairOrHybrid = thirdWord === '/' || HYBRID_SIGN.test(thirdWord);
  return isPairOrHybrid ? `${genus} sp.` : `${genus} ${epithet}`;
}

/** Tells `Parus major` from `Great tit` well enough to suggest a column mapping. */
export function isLikelyBinomial(name: string): boolean {
  const [genus = '', epithet] = reduceScientificName(name).toLowerCase().split(' ');
  return (
    epithet !== undefined && (epithet === 'sp.' || epithet === genus || LATIN_ENDING.test(epithet))
  );
}

/** True for `alba` and `sp.`, which need a genus in front. */
export function startsWithEpithet(name: string): boolean {
  return /^[a-z]/.test(name);
}

/** Splits `Amsel (Turdus merula)` and `Amsel - Turdus merula`. Returns null for other text. */
export function splitNamePair(text: string): { commonName: string; scientificName: string } | null {
  const [, commonName, scientificName] = NAME_PAIR.exec(text) ?? [];
  if (!commonName || !scientificName || startsWithEpithet(scientificName)) return null;
  // After a binomial, a second one is a synonym.
  return isLikelyBinomial(scientificName) && !isLikelyBinomial(commonName)
    ? { commonName, scientificName }
    : null;
}

function readEpithet(word: string, nextWord: string): string | null {
  const [, epithet] = EPITHET.exec(word) ?? [];
  if (!epithet || AUTHOR_PARTICLE.test(epithet)) return null;
  if (epithet === epithet.toLowerCase()) return epithet;
  // A capitalized word is usually an author (`Bombus Latreille`) or a German noun.
  return nextWord === '' && CAPITALIZED_EPITHET.test(word) ? epithet.toLowerCase() : null;
}
