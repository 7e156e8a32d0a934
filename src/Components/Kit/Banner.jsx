import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { TONE_COLORS } from '@/theme/themes';
import { radius, space } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import Chip from './Chip';
import Icon from './Icon';
import Text from './Text';

const ICONS = {
  good: 'check-decagram-outline',
  calm: 'information-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
};

/** A tinted message: a `title`, a `text`, or both, and at most one `action` (`{ label, onPress }`). */
export default function Banner({ tone = 'calm', icon = ICONS[tone], title, text, action, style, children }) {
  const { colors } = useTheme();
  const color = TONE_COLORS[tone];

  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${color}Tint`] }, style]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.words}>
        {Boolean(title) && (
          <Text color={color} style={styles.title}>
            {title}
          </Text>
        )}
        {Boolean(text) && <Text style={styles.text}>{text}</Text>}
        {children}
        {action && <Chip style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm + 2, padding: space.md, borderRadius: radius.md },
  words: { flex: 1, gap: 2 },
  title: { fontFamily: fonts.bold },
  text: { fontSize: 14 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.xs },
});
