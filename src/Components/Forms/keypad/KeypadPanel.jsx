import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton } from '@/Components/Kit';
import { useStyles } from '@/hooks/useTheme';
import Keypad from './Keypad';
import { useKeypad } from './keypadStore';

// In a browser a click would take the focus, and the caret with it, away from the field.
const keepFocus = (event) => event.preventDefault();

/** What shows while a field is being typed into: the form's main button (the children), and the keys. */
export default function KeypadPanel({ style, children }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const layout = useKeypad((state) => (state.usesSystemKeyboard ? null : state.active?.layout));
  const { close, swapKeyboard } = useKeypad((state) => state.actions);

  return (
    <View onMouseDown={keepFocus} style={[styles.panel, style]}>
      <Column style={styles.bar}>
        <IconButton icon="chevron-down" label={t('form.hideKeypad')} onPress={close} />
        {children}
        {!layout && (
          <IconButton icon="calculator-variant-outline" label={t('form.keypad')} onPress={swapKeyboard} />
        )}
      </Column>
      {layout && <Keypad layout={layout} />}
    </View>
  );
}

const makeStyles = ({ colors, space }) =>
  StyleSheet.create({
    panel: { borderColor: colors.line, backgroundColor: colors.well },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: 6,
      paddingVertical: 6,
    },
  });
