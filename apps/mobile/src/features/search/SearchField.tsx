import { MAX_PLACE_QUERY_LENGTH } from '@garbi/shared';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useI18n } from '../../i18n/use-i18n';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { INPUT_STYLE } from '../../ui/input-style';
import { Row } from '../../ui/Row';
import { useColors } from '../../ui/theme/use-colors';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <Row flex={1} paddingLeft="$lg" paddingRight="$xs" borderRadius="$full" backgroundColor="$surface">
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.secondary}
        style={[INPUT_STYLE, { paddingHorizontal: 10, color: colors.text }]}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_PLACE_QUERY_LENGTH}
        value={value}
        onChangeText={onChangeText}
      />
      {value ? <IconButton icon={X} label={t('search.clear')} onPress={() => onChangeText('')} /> : null}
    </Row>
  );
}
