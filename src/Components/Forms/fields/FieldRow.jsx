import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space } from '@/theme/tokens';
import InSight from '../InSight';
import Field from './Field';

const NARROWEST = 80;

/** Short fields side by side, as far as the text size allows. Each of `fields` holds a Field's props. */
export default function FieldRow({ fields, messages }) {
  const { fontScale } = useWindowDimensions();

  return (
    <InSight>
      <View style={styles.row}>
        {fields.map((field) => (
          <Field
            key={field.name}
            replaces
            style={{ flexGrow: 1, flexBasis: NARROWEST * fontScale }}
            {...field}
          />
        ))}
      </View>
      {messages}
    </InSight>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
});
