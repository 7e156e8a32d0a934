import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button, Chip, Sheet, Slider, Text } from '@/Components/Kit';
import { DIGITS_RANGE } from '@/constants/settings';
import { ARITHMETICS } from '@/engine/arithmetic';
import Choice from '../fields/Choice';
import { useSheet } from '../useSheet';
import ShortOfDigits from './ShortOfDigits';

// The header's other parts take this much, and its title this much a letter over two lines.
const HEADER = { taken: 256, perLetter: 6 };

/** Shows the digits, and opens their sheet. It shrinks to the number when the title `beside` it needs the room. */
export default function PrecisionChip({ beside, precision, onChange }) {
  const { t } = useTranslation();
  const { open, ...sheet } = useSheet();
  const { digits, arithmetic } = precision;
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= HEADER.taken + HEADER.perLetter * beside.length;
  const label = t('form.precision.digits', { digits });

  return (
    <>
      <Chip
        icon="tune-variant"
        label={hasRoom ? label : digits}
        aria-label={`${t('form.precision.title')}: ${label}`}
        onPress={open}
      />
      <Sheet
        title={t('form.precision.title')}
        footer={<Button label={t('form.done')} onPress={sheet.onClose} grow />}
        {...sheet}
      >
        <View style={styles.heading}>
          <Text variant="label" color="softInk">
            {t('settings.displayDigits.label')}
          </Text>
          <Text variant="heading" color="accent">
            {t('settings.displayDigits.value', { digits })}
          </Text>
        </View>
        <Slider
          label={t('settings.displayDigits.label')}
          value={digits}
          onChange={(value) => onChange({ digits: value })}
          {...DIGITS_RANGE}
        />
        <Choice
          label={t('settings.arithmetic.label')}
          options={ARITHMETICS}
          labelOf={(name) => t(`settings.arithmetic.${name}`)}
          value={arithmetic}
          onChange={(name) => onChange({ arithmetic: name })}
        />
        <Text variant="caption" color="softInk">
          {`${t(`settings.arithmetic.notes.${arithmetic}`)} ${t('form.precision.scope')}`}
        </Text>
        <ShortOfDigits precision={precision} onChange={onChange} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
