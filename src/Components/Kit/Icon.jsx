import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '@/hooks/useTheme';

export const iconFontFiles = MaterialCommunityIcons.font;

/** Always decoration: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 22, color = 'ink' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
