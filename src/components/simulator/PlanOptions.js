import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { formatYen } from '../../utils/wording/countermeasure';
import { Button } from '../common/Button';
import { Chip, ChipButton, ChipGroup } from '../common/Chip';
import { Dialog } from '../common/Dialog';
import { Row } from '../common/Row';

const BUDGET_OPTIONS = [3000, 10000, 30000, 100000, 200000, 300000, 500000, 1000000].map(
  (budgetYen) => ({ value: budgetYen, label: formatYen(budgetYen) }),
);

export function PlanOptions({ options, onChange }) {
  const [isBudgetOpen, setIsBudgetOpen] = useState(false);
  const budgetLabel = `Up to ${formatYen(options.budgetYen)}`;

  function selectBudget(budgetYen) {
    setIsBudgetOpen(false);
    onChange({ budgetYen });
  }

  return (
    <Row gap={8} isWrapping>
      <ChipButton
        label={budgetLabel}
        spokenLabel={`Budget: ${budgetLabel}`}
        icon={ChevronDown}
        tone="accent"
        onPress={() => setIsBudgetOpen(true)}
      />
      <Chip
        label="No drilling"
        isSelected={!options.isDrillingAllowed}
        onPress={() => onChange({ isDrillingAllowed: !options.isDrillingAllowed })}
      />
      {isBudgetOpen && (
        <Dialog
          title="How much can you spend?"
          message="The plan stays within this even at the top of each price range."
          onDismiss={() => setIsBudgetOpen(false)}
        >
          <ChipGroup
            label="Budget"
            options={BUDGET_OPTIONS}
            selectedValue={options.budgetYen}
            onSelect={selectBudget}
          />
          <Button label="Cancel" variant="secondary" onPress={() => setIsBudgetOpen(false)} />
        </Dialog>
      )}
    </Row>
  );
}
