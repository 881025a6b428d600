import {getInitials} from './getInitials';

test.each([
  ['Северный Лис', 'СЛ'],
  ['«Пятая улица»', 'ПУ'],
  ['  маяк ', 'М'],
  ['🦊 ёжик 🃏туз', 'ЁТ'],
  ['Анна — Мария Иванова', 'АМ'],
  ['7 deuce', '7D'],
  ['🦊🦊', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
