import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { RADII, TEXT_VARIANTS } from '@/theme/tokens';
import { createStylesHook, usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './Layout';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Shows the label as the placeholder, as in a search field. */
  isLabelInside?: boolean;
  hint?: string;
  error?: string;
  icon?: Glyph;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

function FieldError({ text }: { text: string | undefined }): ReactNode {
  return text ? (
    <AppText role="alert" variant="caption" color="error">
      {text}
    </AppText>
  ) : null;
}

export function TextField({
  label,
  isLabelInside,
  hint,
  error,
  icon,
  trailing,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={4}>
      {!isLabelInside && (
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      )}
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={isLabelInside ? label : undefined}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </Row>
      <FieldError text={error} />
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      icon="search-outline"
      isLabelInside
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      maxLength={100}
      {...props}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  box: {
    paddingLeft: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  invalid: { borderColor: palette.error },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 12,
    paddingRight: 12,
    color: palette.ink,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 130, textAlignVertical: 'top' },
}));
