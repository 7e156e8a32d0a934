import { Text } from 'react-native';
import { i18n } from '@/presentation/i18n';

export default function App() {
  return <Text>{i18n.language}</Text>;
}
