import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { DARK_COLORS } from '../src/utils/theme';
import { SCENARIOS } from './scenarios';

/** A bar above the app that chooses what the fakes do. */
export function ScenarioPicker({ scenario, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectScenario(nextScenario) {
    setIsOpen(false);
    onSelect(nextScenario);
  }

  return (
    <View style={styles.picker}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.bar}
      >
        <Text style={styles.text}>{`Scenario: ${scenario.label} ${isOpen ? '▴' : '▾'}`}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.list} contentContainerStyle={styles.options}>
          {SCENARIOS.map((option) => (
            <Pressable
              key={option.id}
              role="button"
              onPress={() => selectScenario(option)}
              style={styles.option}
            >
              <Text style={[styles.text, option === scenario && styles.selectedText]}>
                {option.label}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    backgroundColor: DARK_COLORS.surfaceMuted,
    paddingTop: initialWindowMetrics?.insets.top,
  },
  bar: { minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  list: { maxHeight: 520 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 10 },
  option: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 18,
    backgroundColor: DARK_COLORS.surface,
  },
  text: { color: DARK_COLORS.text, fontSize: 13 },
  selectedText: { color: DARK_COLORS.accent, fontWeight: '700' },
});
