import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Wordmark from '@/Components/Catalog/Wordmark';
import { Text } from '@/Components/Kit';
import { radius, space } from '@/theme/tokens';
import icon from '@assets/icon.png';
import { version } from '../../../package.json';

export default function AppBadge() {
  const { t } = useTranslation();

  return (
    <View style={styles.badge}>
      <Image source={icon} aria-hidden style={styles.icon} />
      <View style={styles.words}>
        <Text variant="title">
          <Wordmark />
        </Text>
        <Text variant="caption" color="softInk">
          {t('settings.version', { version })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  icon: { width: 52, height: 52, borderRadius: radius.sm + 2 },
  words: { flex: 1 },
});
