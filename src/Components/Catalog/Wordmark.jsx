import { Text } from '@/Components/Kit';

/** The app's name in two colours, in the type of the text around it. */
export default function Wordmark() {
  return (
    <Text>
      Iter<Text color="accent">and</Text>
    </Text>
  );
}
