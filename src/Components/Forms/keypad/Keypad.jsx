import { memo, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { size, space } from '@/theme/tokens';
import Key from './Key';
import { KeypadContext } from './keypadStore';
import { keyOf } from './keys';
import { LAYOUTS } from './layouts';

function Keypad({ layout }) {
  const { t } = useTranslation();
  const { decimalSep } = useWording();
  const keypad = use(KeypadContext);
  const [page, setPage] = useState('main');

  function press(key) {
    const state = keypad.getState();
    if (key.edit) state.active?.edit(key.edit);
    if (key.command) state.actions[key.command]();
    if (!key.repeats) setPage(key.page ?? 'main');
  }

  return (
    <View role="group" aria-label={t('form.keypad')} style={styles.keys}>
      {LAYOUTS[layout][page].map((names, row) => (
        <View key={row} style={styles.row}>
          {names.map((name, column) => {
            const key = keyOf(name, decimalSep);
            return <Key key={column} definition={key} onPress={() => press(key)} />;
          })}
        </View>
      ))}
    </View>
  );
}

export default memo(Keypad);

const styles = StyleSheet.create({
  keys: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingBottom: 6,
  },
  // No gap between touch targets: seven 44-point keys must fit in 320 points.
  row: { flexDirection: 'row' },
});
