import { sizes } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';
import { useI18n } from '../i18n/use-i18n';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { INPUT_STYLE } from './input-style';
import { Row } from './Row';
import { Text } from './Text';
import { useColors } from './theme/use-colors';

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  input: { ...INPUT_STYLE, minHeight: sizes.button - 2 * BORDER_WIDTH, paddingHorizontal: 0 },
  multiline: { minHeight: 140, maxHeight: 240, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});

export interface TextFieldProps extends Omit<
  MaskInputProps,
  'style' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  label: string;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useI18n();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? '$secondary' : '$border';

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View gap={6}>
      <Text aria-hidden variant="captionStrong" color="$textSecondary">
        {label}
      </Text>
      <Row
        gap={10}
        paddingHorizontal={14}
        borderRadius="$field"
        borderWidth={BORDER_WIDTH}
        borderColor={error ? '$errorText' : validBorderColor}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <MaskInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          // React Native adds a return key above an iOS number pad, and labels it in English by default.
          inputAccessoryViewButtonLabel={t(
            inputProps.returnKeyType === 'next' ? 'common.next' : 'common.done',
          )}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.secondary}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          onChangeText={(maskedText) => onChangeText(maskedText)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="$textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
