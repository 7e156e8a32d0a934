import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles, useTheme } from '@/hooks/useTheme';
import Icon from './Icon';
import Text from './Text';

/**
 * A TextInput with its label above. It is red when `invalid`.
 * A label that is not a string needs an `aria-label` beside it.
 */
export default function TextField({
  label,
  invalid = false,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors, scheme } = useTheme();
  const styles = useStyles(makeStyles);
  const [focused, setFocused] = useState(false);

  const noteFocus = (isFocused, then) => (event) => {
    setFocused(isFocused);
    then?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="label" color="softInk">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="softInk" />
          </View>
        )}
        <TextInput
          aria-label={typeof label === 'string' ? label : undefined}
          aria-invalid={invalid}
          keyboardAppearance={scheme}
          disableFullscreenUI
          placeholderTextColor={colors.dimInk}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          onFocus={noteFocus(true, onFocus)}
          onBlur={noteFocus(false, onBlur)}
          style={[
            styles.input,
            !props.value && styles.empty,
            props.multiline && styles.multiline,
            inputStyle,
          ]}
          {...props}
        />
        {trailing}
      </View>
    </View>
  );
}

const makeStyles = ({ colors, fonts, radius, size, space, type }) =>
  StyleSheet.create({
    field: { gap: space.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: size.border,
      borderColor: colors.fieldBorder,
      borderRadius: radius.sm + 2,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.accent,
      outlineWidth: 2,
      outlineStyle: 'solid',
      outlineColor: colors.accentTint,
    },
    invalid: { borderColor: colors.red, outlineColor: colors.redTint },
    icon: { paddingLeft: space.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.target,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      fontFamily: type.field.fontFamily,
      fontSize: type.field.fontSize,
      color: colors.ink,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    empty: { fontFamily: fonts.regular },
    multiline: { minHeight: 96, fontFamily: fonts.regular, fontSize: 16, textAlignVertical: 'top' },
  });
