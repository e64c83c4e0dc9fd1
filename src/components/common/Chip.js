import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Badge } from './Badge';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** A selectable badge. `role` is "checkbox" for a switch and "radio" inside a ChipGroup. */
export function Chip({ label, isSelected, role = 'checkbox', onPress }) {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Badge
        label={label}
        icon={isSelected ? Check : undefined}
        tone={isSelected ? 'accent' : 'neutral'}
        style={styles.badge}
      />
    </Touchable>
  );
}

/** One choice among `options`, each `{ value, label }`. */
export function ChipGroup({ label, options, selectedValue, onSelect }) {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  badge: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: 18 },
  group: { columnGap: 8, rowGap: 0 },
});
