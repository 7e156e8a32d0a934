import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Pressable, Text } from '@/Components/Kit';
import { size } from '@/theme/tokens';
import SummaryCard from './SummaryCard';
import { useCopyAnswer } from './useCopyAnswer';
import Warning from './Warning';

const isOfferedAgain = (warnings, index) =>
  warnings[index + 1]?.offer?.label === warnings[index].offer?.label;

/** All that Result says above its tabs: the card, the warnings and the student's notes. */
export default function Summary({ record, worksheet, onOffer }) {
  const { t } = useTranslation();
  const copyAnswer = useCopyAnswer(record, worksheet);
  const copyButton = (
    <Pressable look="flat" aria-label={t('result.copy')} onPress={copyAnswer} style={styles.copy}>
      <Icon name="content-copy" size={18} color="softInk" />
    </Pressable>
  );

  return (
    <>
      <SummaryCard worksheet={worksheet} action={worksheet.answer && copyButton} />
      {worksheet.warnings.map((warning, index, all) => (
        <Warning
          key={warning.text}
          warning={warning}
          onOffer={isOfferedAgain(all, index) ? undefined : onOffer}
        />
      ))}
      {Boolean(record.notes) && (
        <Card well style={styles.notes}>
          <Text variant="overline" color="softInk">
            {t('result.notes')}
          </Text>
          <Text numberOfLines={4}>{record.notes}</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  copy: { width: size.target, marginVertical: -10 },
  notes: { gap: 2 },
});
