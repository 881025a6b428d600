import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {maskProfanity} from './maskProfanity';

const splitWords = text => text.trim().split(/\s+/);
const isMasked = word => maskProfanity(word) !== word;

test('masks obscene words with their prefixes, endings and look-alike letters', () => {
  const words = splitWords(`
    хуй нахуй похуй нихуя ОХУЕННО хуёво пиздец распиздяй блядь бля заебал уёбок съебал отъебись
    ёбнул долбоёб мудак пидор сука cyka xyй 6лять fuck Fucking motherfucker shit sh1t bitch asshole`);
  assert.deepEqual(
    words.filter(word => !isMasked(word)),
    [],
  );
});

test('leaves ordinary Russian words that contain an obscene root', () => {
  const words = splitWords(`
    рубля ребай оскорблять страхуй застрахуем подстрахуйте себе тебе небу учёбу Глебу хлеба требуется
    потребитель ошибался колебался муниципальный дебет хребет психуй корабля сабля употреблять бляха
    кончится кончились неграмотный негромко педикюр скипидар барсука суккулент сукно хулиган команда
    Себастьян себестоимость веб Ебург Ипатьев Сучков плохо Лохов находка жидкость`);
  assert.deepEqual(words.filter(isMasked), []);
});

test('leaves ordinary English words and poker notation', () => {
  const words = splitWords(`
    class pass assist Scunthorpe cocktail analysis title button buttons shift escort nuts
    A5s A55 AKs 88c 8008 455 100bb 3bet KK JJ`);
  assert.deepEqual(words.filter(isMasked), []);
});

test('keeps the first letter and everything around the word', () => {
  assert.equal(
    maskProfanity('<i>Блять</i>,  ривер\n😀shit😀!'),
    '<i>Б****</i>,  ривер\n😀s***😀!',
  );
});

test('changes characters only into asterisks, and is idempotent', () => {
  const fragment = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom('хуй', 'fuck', ' ', '\n'),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const characters = [...fragments.join('')];
      const masked = maskProfanity(characters.join(''));
      const restored = [...masked].map((character, index) =>
        character === '*' ? characters[index] : character,
      );
      assert.deepEqual(restored, characters);
      assert.equal(maskProfanity(masked), masked);
    }),
    {seed: 1},
  );
});
