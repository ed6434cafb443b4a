import type { ReactNode } from 'react';
import type { TranslationKey } from '../../i18n/translate';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { StepMarker } from '../../ui/StepMarker';

export function InstructionList({
  instructionKeys,
}: {
  instructionKeys: readonly TranslationKey[];
}): ReactNode {
  const { t } = useI18n();
  return (
    <GroupedList>
      {instructionKeys.map((key, index) => (
        <ListItem key={key} leading={<StepMarker stepNumber={index + 1} />} title={t(key)} />
      ))}
    </GroupedList>
  );
}
