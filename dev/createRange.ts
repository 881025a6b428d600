export function createRange(length: number, start = 0): number[] {
  return Array.from({length}, (_item, index) => start + index);
}
