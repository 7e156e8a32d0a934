import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { TONE_COLORS } from '@/theme/themes';
import { radius, space } from '@/theme/tokens';
import Icon from './Icon';
import Text from './Text';

const ICONS = { good: 'check-bold', calm: 'flag-checkered', warning: 'alert', bad: 'close-thick' };

export default function StatusPill({ tone, label }) {
  const { colors } = useTheme();
  const color = TONE_COLORS[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[`${color}Tint`] }]}>
      <Icon name={ICONS[tone]} size={14} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
