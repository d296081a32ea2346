import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { countCodePoints } from '@/domain/text';
import { useKeyboardField } from '@/hooks/use-keyboard-field';
import { useTheme } from '@/hooks/use-theme';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { Text } from './text';

// `maxLength` is left out because it cuts pasted text without telling the user.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** For a field whose heading or icon already names it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter of code points against this limit. */
  characterLimit?: number;
  /** The height of an empty `multiline` field, where the keyboard leaves room for it. */
  multilineHeight?: number;
  icon?: IconName;
  /** A control at the end of the field, such as a clear button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit,
  icon,
  trailing,
  multilineHeight = 84,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fieldRef, onLayout, maxInputHeight } = useKeyboardField(isFocused);
  const focusColor = isFocused ? theme.primary : theme.inputBorder;
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={props.value ?? ''} limit={characterLimit} />
  );

  return (
    <View ref={fieldRef} onLayout={onLayout} style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.captionRow}>
          <Text variant="smallBold" style={styles.caption}>
            {label}
          </Text>
          {counter}
        </View>
      )}
      <View
        style={[
          styles.box,
          (isFocused || Boolean(error)) && styles.emphasizedBox,
          { backgroundColor: theme.surface, borderColor: error ? theme.error : focusColor },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.textSecondary}
          cursorColor={theme.primary}
          style={[
            styles.input,
            props.multiline && [
              styles.multiline,
              {
                minHeight: Math.min(multilineHeight, maxInputHeight ?? multilineHeight),
                maxHeight: maxInputHeight,
              },
            ],
            { color: theme.text },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {(hint !== undefined || (isLabelHidden && counter)) && (
        <View style={styles.captionRow}>
          <Text variant="small" color="textSecondary" style={styles.caption}>
            {hint}
          </Text>
          {isLabelHidden && counter}
        </View>
      )}
    </View>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const characterCount = countCodePoints(text);
  return (
    <Text variant="small" color={characterCount > limit ? 'error' : 'textSecondary'}>
      {characterCount}/{limit}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  captionRow: { flexDirection: 'row', gap: SPACING.sm },
  caption: { flex: 1 },
  // The padding gives way to the thicker border, so focus does not move the text.
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    padding: 1,
    borderRadius: RADIUS.input,
  },
  emphasizedBox: { borderWidth: 2, padding: 0 },
  icon: { marginLeft: SPACING.lg, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
});
