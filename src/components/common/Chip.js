import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Badge } from './Badge';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** A badge that can be pressed. Other props, such as `role`, go to its Touchable. */
export function ChipButton({ label, spokenLabel = label, icon, tone, onPress, ...touchableProps }) {
  return (
    <Touchable
      label={spokenLabel}
      onPress={() => onPress()}
      style={styles.target}
      {...touchableProps}
    >
      <Badge label={label} icon={icon} tone={tone} style={styles.badge} />
    </Touchable>
  );
}

/** A selectable badge. `role` is "checkbox" for a switch and "radio" inside a ChipGroup. */
export function Chip({ isSelected, role = 'checkbox', ...buttonProps }) {
  return (
    <ChipButton
      role={role}
      aria-checked={isSelected}
      icon={isSelected ? Check : undefined}
      tone={isSelected ? 'accent' : 'neutral'}
      {...buttonProps}
    />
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
