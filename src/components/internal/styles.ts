import {StyleSheet} from 'react-native';

// These are styles because their Tailwind classes set CSS variables, and on a phone
// NativeWind remounts a component that gains a variable after its first render.
export const styles = StyleSheet.create({
  cardShadow: {boxShadow: '0 4px 10px rgba(0, 0, 0, 0.04)'},
  barShadow: {boxShadow: '0 2px 4px rgba(0, 0, 0, 0.08)'},
  floatingShadow: {boxShadow: '0 6px 16px rgba(0, 0, 0, 0.18)'},
  tabularDigits: {fontVariant: ['tabular-nums']},
  pointerEventsNone: {pointerEvents: 'none'},
  pointerEventsBoxNone: {pointerEvents: 'box-none'},
});
