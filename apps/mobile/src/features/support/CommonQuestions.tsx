import { AUTOMATIC_FINISH_MINUTES, RESERVATION_MINUTES } from '@garbi/shared';
import { View } from '@tamagui/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { Icon } from '../../ui/Icon';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const TOPICS = ['price', 'reservation', 'zone', 'finish', 'signal', 'helmets', 'accident', 'charge'] as const;

const ANSWER_VALUES = {
  reservationMinutes: RESERVATION_MINUTES,
  automaticFinishMinutes: AUTOMATIC_FINISH_MINUTES,
};

function QuestionRow({ question, answer }: { question: string; answer: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={question}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        flexDirection="row"
        alignItems="center"
        gap="$md"
        padding={14}
      >
        <Text variant="bodyStrong" flex={1}>
          {question}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text variant="callout" color="$textSecondary" paddingHorizontal={14} paddingBottom={14}>
          {answer}
        </Text>
      )}
    </View>
  );
}

export function CommonQuestions(): ReactNode {
  const { t } = useI18n();
  return (
    <View gap={10} paddingTop="$xs">
      <SectionLabel>{t('support.commonQuestions')}</SectionLabel>
      <GroupedList>
        {TOPICS.map((topic) => (
          <QuestionRow
            key={topic}
            question={t(`support.questions.${topic}.question`)}
            answer={t(`support.questions.${topic}.answer`, ANSWER_VALUES)}
          />
        ))}
      </GroupedList>
    </View>
  );
}
