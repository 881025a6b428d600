import type {GeoNamesRecord} from './geonames';

const RUSSIAN_NAME_PATTERN = /^[А-ЯЁ][А-ЯЁа-яё -]+$/;
/** Ukrainian, Church Slavonic and machine-made spellings: Омськ, Москъва, Пушчино. */
const FOREIGN_SPELLING_PATTERN = /ськ(?!о)|ць|ъ(?![еёюя])|шч/;

// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'zh', з: 'z',
  и: 'i', й: 'y', к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r',
  с: 's', т: 't', у: 'u', ф: 'f', х: 'kh', ц: 'ts', ч: 'ch', ш: 'sh',
  щ: 'shch', ъ: '', ы: 'y', ь: '', э: 'e', ю: 'yu', я: 'ya',
};

function romanizeLetter(letter: string): string {
  const lowerCaseLetter = letter.toLowerCase();
  const latin = LATIN_BY_CYRILLIC[lowerCaseLetter] ?? letter;
  return letter === lowerCaseLetter
    ? latin
    : latin.charAt(0).toUpperCase() + latin.slice(1);
}

/** Simplified BGN/PCGN romanization, as English maps print it: Nizhny Novgorod, Yekaterinburg, Oryol. */
export function romanizeName(name: string): string {
  return name
    .replace(/[иы]й(?![а-яё])/g, 'y')
    .replace(/ьи/g, 'yi')
    .replace(/Е/g, 'Ye')
    .replace(/(?<=[аеёиоуэюяъь])е/gi, 'ye')
    .replace(/[а-яё]/gi, romanizeLetter);
}

function getBigrams(text: string): Set<string> {
  const letters = ` ${text.toLowerCase().replace(/[^a-z]/g, '')} `;
  return new Set(
    Array.from({length: letters.length - 1}, (_, index) =>
      letters.slice(index, index + 2),
    ),
  );
}

/** Sørensen–Dice coefficient of letter bigrams, from 0 to 1. */
function measureSimilarity(left: string, right: string): number {
  const leftBigrams = getBigrams(left);
  const rightBigrams = getBigrams(right);
  const sharedCount = [...leftBigrams].filter(bigram =>
    rightBigrams.has(bigram),
  ).length;
  return (2 * sharedCount) / (leftBigrams.size + rightBigrams.size);
}

/**
 * Alternate names have no language tag and include former names, so this picks the one
 * closest to `asciiName`, in its spelling with ё if the record has one.
 */
export function pickRussianName(record: GeoNamesRecord): string {
  const candidates = record.alternateNames.filter(
    name =>
      RUSSIAN_NAME_PATTERN.test(name) && !FOREIGN_SPELLING_PATTERN.test(name),
  );
  const asciiName = record.asciiName.replace(/[iy]y\b/g, 'y');
  const scoreName = (name: string): number =>
    measureSimilarity(romanizeName(name), asciiName);
  // Machine transliterations (Казан, Одинтсово) tie with the real name and sort before it.
  const closestName = candidates
    .toSorted()
    .toSorted((left, right) => scoreName(left) - scoreName(right))
    .at(-1);
  if (closestName === undefined) {
    throw new Error(
      `Record ${record.id} (${record.asciiName}) has no Russian name: set one in overrides.json`,
    );
  }
  return (
    candidates.find(
      name => name.includes('ё') && name.replaceAll('ё', 'е') === closestName,
    ) ?? closestName
  );
}
