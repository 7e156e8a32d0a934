import { StyleSheet } from 'react-native';
import { Text } from '@/Components/Kit';
import { useWording } from '@/hooks/useWording';
import { dayName } from '@/presentation/days';
import { space } from '@/theme/tokens';

export default function DayHeading({ day }) {
  const { language } = useWording();

  return (
    <Text role="heading" aria-level={2} variant="overline" color="softInk" style={styles.heading}>
      {dayName(day, language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.sm + 2 },
});
