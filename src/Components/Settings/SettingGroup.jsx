import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/Components/Kit';
import { space } from '@/theme/tokens';

export default function SettingGroup({ title, note, children }) {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="overline" color="softInk">
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
      {note && (
        <Text variant="caption" color="softInk">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm + 2, marginBottom: space.sm },
  card: { gap: space.lg },
});
