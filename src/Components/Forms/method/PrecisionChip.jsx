import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Sheet, Slider, Text } from '@/Components/Kit';
import { DIGITS_RANGE } from '@/constants/settings';
import { ARITHMETICS } from '@/engine/arithmetic';
import Choice from '../fields/Choice';
import { useSheet } from '../useSheet';
import ShortOfDigits from './ShortOfDigits';

export default function PrecisionChip({ precision, onChange }) {
  const { t } = useTranslation();
  const { open, ...sheet } = useSheet();
  const { digits, arithmetic } = precision;
  const label = t('form.precision.digits', { digits });

  return (
    <>
      <Chip
        icon="tune-variant"
        label={label}
        aria-label={`${t('form.precision.title')}: ${label}`}
        onPress={open}
        style={styles.chip}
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
  chip: { maxWidth: '45%' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
