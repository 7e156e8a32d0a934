import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/Components/Kit';
import { size } from '@/theme/tokens';

const DIRECTIONS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] };
const SHARE_PER_TAP = 1 / 4;

/** An arrow inside each edge of a plot's `frame`. It gives `onDrag` the drag that uncovers what lies that way. */
export default function PanButtons({ frame: { left, top, width, height }, onDrag }) {
  const { t } = useTranslation();
  const along = (length, side) => ((length - size.target) * (1 + side)) / 2;

  return Object.entries(DIRECTIONS).map(([name, [x, y]]) => (
    <IconButton
      key={name}
      look="flat"
      icon={`chevron-${name}-circle`}
      color="fieldBorder"
      label={t(`plot.pan.${name}`)}
      onPress={() => onDrag([-x * width * SHARE_PER_TAP, -y * height * SHARE_PER_TAP])}
      style={[styles.button, { left: left + along(width, x), top: top + along(height, y) }]}
    />
  ));
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
});
