import {removeInvisibleCharacters} from '@permea/domain';

function parseWordList(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Strips common English suffixes, so that "drips" and "dripping" both become "drip". */
function stemWord(word: string): string {
  return word
    .replace(/^(.{3,}?)(ing|ed|ly|s)$/, '$1')
    .replace(/^(.{4,})[ey]$/, '$1')
    .replace(/([gmnpt])\1$/, '$1');
}

const STOP_WORDS = new Set(
  parseWordList(`
    about after again all also am an and any are as at be been but by can did do does doesn don for
    from get had has have how if in is isn it its just keep keeps may me my no not now of off on or
    our out please since so some still that the then there this to too up us very was we what when
    where while why will with won you your
  `),
);

/** Common in a problem description but not a symptom: the equipment, times and visit notes. */
const GENERIC_TERMS = new Set(
  parseWordList(`
    controller dispenser filter purifier ro skid system vessel water
    day every few first last minute moment often time week
    back broken call change come inside look make much need one only take told use work
  `).map(stemWord),
);

/** Returns the indexed form of `word`, or null for a stop word. */
export function getSearchTerm(word: string): string | null {
  const normalizedWord = removeInvisibleCharacters(word).normalize('NFKC').toLowerCase();
  return normalizedWord.length < 2 || STOP_WORDS.has(normalizedWord)
    ? null
    : stemWord(normalizedWord);
}

/** As `getSearchTerm`, and also null for a word in `GENERIC_TERMS`. */
export function getSymptomTerm(word: string): string | null {
  const term = getSearchTerm(word);
  return term !== null && GENERIC_TERMS.has(term) ? null : term;
}
