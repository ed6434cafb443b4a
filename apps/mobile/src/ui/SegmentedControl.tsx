import type { ReactNode } from 'react';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** A screen reader announces `label`. `shortLabel` replaces it on screen. */
  options: readonly { value: Value; label: string; shortLabel?: string }[];
  selectedValue: Value | null;
  /** Sizes the control to its options. On a phone, options that grow take the whole width of a shared row. */
  isInline?: boolean;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, selectedValue, isInline, onSelect } = props;
  return (
    <Row role="radiogroup" aria-label={label} borderRadius="$full" backgroundColor="$surface">
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={isSelected}
            onPress={() => onSelect(option.value)}
            flexGrow={isInline ? 0 : 1}
            minWidth="$touchTarget"
            minHeight="$touchTarget"
            alignItems="center"
            justifyContent="center"
            borderRadius="$full"
            backgroundColor={isSelected ? '$primary' : '$surface'}
          >
            <Text variant="calloutStrong" color={isSelected ? '$onPrimary' : '$textSecondary'}>
              {option.shortLabel ?? option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
