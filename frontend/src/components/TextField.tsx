import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { t } from '../i18n';
import { createStylesHook, fonts, maxFontScales, radii, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return (
    message !== undefined && (
      <Row gap="sm" role="alert">
        <Icon name="alert-circle" size={15} color="danger" />
        <Text variant="caption" color="danger">
          {message}
        </Text>
      </Row>
    )
  );
}

export interface TextFieldOptions extends TextInputProps {
  label: string;
  icon: IconName;
  hint?: string;
}

interface TextFieldProps<Values extends FieldValues> extends TextFieldOptions {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  icon,
  hint,
  secureTextEntry = false,
  style,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Stack style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <Icon name={icon} size={18} />
        <TextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCorrect={false}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
          maxFontSizeMultiplier={maxFontScales.body}
          placeholderTextColor={colors.inputBorder}
          cursorColor={colors.action}
          style={[styles.input, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <Touchable
            aria-label={isRevealed ? t('fields.hidePassword') : t('fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          >
            <Icon name={isRevealed ? 'eye-off' : 'eye'} size={18} />
          </Touchable>
        )}
      </View>
      <FieldError message={error?.message} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingLeft: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  revealButton: { width: sizes.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
