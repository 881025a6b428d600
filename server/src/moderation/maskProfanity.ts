import BadWordsNext from 'bad-words-next';
import englishList from 'bad-words-next/lib/en';
import russianList from 'bad-words-next/lib/ru';

const WORD = /[\p{L}\d]+/gu;
/** The filter's time is quadratic in a word's length. */
const MAX_WORD_LENGTH = 40;
/** Numbers and hands such as A5s, which the list would read as look-alike letters. */
const POKER_NOTATION = /^(?=\D*\d)(?:[\dbxk]+|[2-9akqjt][\dakqjtshdco]+)$/;
const RUSSIAN_PREFIXES =
  /^(?:не|ни|по)?(?:вы|до|за|на|недо|пере|по|при|про|ра[зс]|под|от|об|из|вз|[авосу])?[ъь]?(?=(?<=[аеиоуыъь])еб|ху[еийюя]|п[еи]зд|бляд|дроч|сра[лт]|трах|залуп)/;
/** Ordinary words that begin like an entry of the lists, and entries that are not obscene. */
const ORDINARY_WORD =
  /^(?:бля[хш]|долба[кнт]|извращен|ипат|козлин|конч[еи]|крендел|негр.{3}|нигри|педикюр|путан|страхан|сучков|bbc$|bonner|boffin|damn|dikes?$|escort|feasting|fy$|naziv|suicid)/;
const UNLISTED_RUSSIAN_WORDS = [
  'хую*',
  'хули',
  'ебн*',
  'ебуч*',
  'ебищ*',
  'ебк*',
  'ебл*',
  'мудак*',
  'мудил*',
  'мудач*',
];

const filter = new BadWordsNext({specialChars: /\d/, confusables: []});
filter.add(englishList);
// The list matches a root anywhere in a word, which hits «ошибался», «потребитель» and «страхуй».
// Here a root must begin the word or follow RUSSIAN_PREFIXES.
filter.add({
  ...russianList,
  words: [
    ...russianList.words.map(word => word.replace(/^\*/, '')),
    ...UNLISTED_RUSSIAN_WORDS,
  ],
});

function isObscene(word: string): boolean {
  const foldedWord = word.toLowerCase().replaceAll('ё', 'е');
  return (
    word.length <= MAX_WORD_LENGTH &&
    !POKER_NOTATION.test(foldedWord) &&
    !ORDINARY_WORD.test(foldedWord) &&
    filter.check(foldedWord.replace(RUSSIAN_PREFIXES, ''))
  );
}

/** Replaces all but the first letter of each obscene word with `*`. The rest of `text` is unchanged. */
export function maskProfanity(text: string): string {
  return text.replace(WORD, word =>
    isObscene(word) ? word.replace(/(?!^)./gu, '*') : word,
  );
}
