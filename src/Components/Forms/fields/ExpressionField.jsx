import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/Components/Kit';
import { MathView } from '@/Components/Math';
import { space } from '@/theme/tokens';
import InSight from '../InSight';
import LastKnown from '../LastKnown';
import Field from './Field';

/**
 * A Field with its `messages` and its preview: the typeset `lines`, the parser's `hint` on how it read them,
 * and a `sketch`. All but the sketch stay in sight while typing.
 */
export default function ExpressionField({ messages, lines, hint, sketch, hasPreview = true, ...field }) {
  const { t } = useTranslation();

  return (
    <View>
      <InSight>
        <Field {...field} />
        {messages}
        {hasPreview && (
          <Card well style={[styles.well, sketch && styles.upper]}>
            <LastKnown value={lines}>{(shown) => <MathView lines={shown} scale={1.1} />}</LastKnown>
            {hint && (
              <Text variant="caption" color="softInk" aria-live="polite" style={styles.hint}>
                {t(hint.key)}
              </Text>
            )}
          </Card>
        )}
      </InSight>
      {sketch && (
        <Card well style={[styles.well, styles.lower]}>
          {sketch}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { padding: space.sm },
  upper: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  lower: { marginTop: -1, paddingTop: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  hint: { textAlign: 'center' },
});
