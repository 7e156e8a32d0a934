import { StyleSheet, View } from 'react-native';
import { Icon } from '@/Components/Kit';
import { useTheme } from '@/hooks/useTheme';
import { CATEGORY_COLORS } from '@/theme/themes';
import { radius } from '@/theme/tokens';
import { drawings } from '@content/drawings';
import MethodDrawing from './MethodDrawing';

/** A method's drawing on its category's tint. Work with no drawing, such as a symbolic entry, gets ƒx. */
export default function MethodTile({ methodId, category }) {
  const { colors } = useTheme();
  const color = CATEGORY_COLORS[category];
  const ground = colors[`${color}Tint`];
  const drawing = drawings[methodId];

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: ground }]}>
      {drawing ? (
        <MethodDrawing drawing={drawing} size={34} ink={colors[color]} ground={ground} />
      ) : (
        <Icon name="function-variant" size={26} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm + 1,
  },
});
