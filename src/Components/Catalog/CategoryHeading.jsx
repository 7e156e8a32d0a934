import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/Components/Kit';
import { space } from '@/theme/tokens';

export default function CategoryHeading({ category, count }) {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
        {t(`${category}.title`)}
      </Text>
      <Text variant="overline" color="softInk" maxFontSizeMultiplier={1.2}>
        {t('catalog.count', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.lg + 2,
    paddingBottom: space.sm + 2,
  },
  title: { flex: 1 },
});
