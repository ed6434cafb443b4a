import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioCardProps extends Omit<TouchableProps, 'role' | 'isChecked'> {
  isSelected: boolean;
}

/** One option of a group, as a bordered row. Put a `SelectionIndicator` among its children. */
export function RadioCard({ isSelected, ...touchableProps }: RadioCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      isChecked={isSelected}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      paddingHorizontal={14}
      paddingVertical={14}
      borderRadius="$card"
      borderWidth={1.5}
      borderColor={isSelected ? '$secondary' : '$border'}
      backgroundColor={isSelected ? '$primaryContainer' : '$background'}
      {...touchableProps}
    />
  );
}
