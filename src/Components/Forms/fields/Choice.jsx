import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { useWording } from '@/hooks/useWording';
import { spokenRich } from '@/presentation/typeset/speech';
import { space } from '@/theme/tokens';

/** One of a few `options` under a label. `label` and `labelOf(option)` are rich text. */
export default function Choice({ label, options, labelOf, ...control }) {
  const { language } = useWording();
  const segments = options.map((value) => ({ value, label: <RichText>{labelOf(value)}</RichText> }));

  return (
    <View style={styles.choice}>
      <RichText variant="label" color="softInk">
        {label}
      </RichText>
      <Segmented label={spokenRich(label, language)} options={segments} {...control} />
    </View>
  );
}

/** A Choice of the form's value `name`. */
export function ChoiceField({ name, ...props }) {
  const { value, onChange } = useController({ name }).field;
  return <Choice value={value} onChange={onChange} {...props} />;
}

const styles = StyleSheet.create({
  choice: { gap: space.xs },
});
