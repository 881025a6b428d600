import type {PropsWithChildren, ReactElement} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

export const PANEL_WIDTH = 300;

// Plain styles keep the panel's classes out of the app's style sheet.
export const panelStyles = StyleSheet.create({
  panel: {flex: 1, backgroundColor: '#0d0e10'},
  content: {gap: 16, padding: 12},
  section: {gap: 4},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  heading: {color: '#bcdc64', fontSize: 12, fontWeight: '700'},
  text: {color: '#ffffff', fontSize: 13},
  hint: {color: '#c4c5c8', fontSize: 11},
  control: {
    borderRadius: 10,
    backgroundColor: '#232529',
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  selectedControl: {backgroundColor: '#45458f'},
});

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <View style={panelStyles.section}>
      <Text style={panelStyles.heading}>{title}</Text>
      {children}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  hint?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({
  label,
  hint,
  isSelected,
  onPress,
}: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[panelStyles.control, isSelected && panelStyles.selectedControl]}
      onPress={onPress}>
      <Text style={panelStyles.text}>{label}</Text>
      {hint && <Text style={panelStyles.hint}>{hint}</Text>}
    </Pressable>
  );
}
