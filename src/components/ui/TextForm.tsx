import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { DialogActions } from './DialogActions';
import { colors, fontFamilies, radii, sizes, spacing, typeScale } from '../../constants/theme';
import type { Validation } from '../../lib/text/userInput';
import { announceMessage } from '../../platform/announceMessage';

interface TextFormProps<Value, Problem> extends Pick<
  TextInputProps,
  'inputMode' | 'autoCapitalize'
> {
  readonly label: string;
  readonly initialText: string;
  readonly submitLabel: string;
  readonly validate: (text: string) => Validation<Value, Problem>;
  readonly describeProblem: (problem: Problem) => string;
  readonly onSubmit: (value: Value) => void;
  readonly onClose: () => void;
}

/** Dialog content with one field. Invalid text stays in the field, with a message under it. */
export function TextForm<Value, Problem>({
  label,
  initialText,
  submitLabel,
  validate,
  describeProblem,
  onSubmit,
  onClose,
  ...inputProps
}: TextFormProps<Value, Problem>) {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validation = validate(text);
  const errorMessage =
    hasSubmitted && 'problem' in validation ? describeProblem(validation.problem) : null;

  function handleSubmit() {
    if ('problem' in validation) {
      setHasSubmitted(true);
      announceMessage(describeProblem(validation.problem));
    } else {
      onSubmit(validation.value);
      onClose();
    }
  }

  return (
    <>
      <View style={styles.field}>
        <AppText aria-hidden size="caption" color={colors.textSecondary}>
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          autoFocus
          autoCorrect={false}
          selectTextOnFocus
          disableFullscreenUI
          enterKeyHint="done"
          submitBehavior="submit"
          value={text}
          style={[styles.input, errorMessage !== null && styles.invalidInput]}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          {...inputProps}
        />
        {errorMessage !== null && (
          <AppText size="caption" color={colors.danger}>
            {errorMessage}
          </AppText>
        )}
      </View>
      <DialogActions confirmLabel={submitLabel} onConfirm={handleSubmit} onCancel={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.headline.fontSize,
  },
  invalidInput: { borderColor: colors.danger },
});
