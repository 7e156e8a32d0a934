import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import SaveButton from '@/Components/History/SaveButton';
import { Button, IconButton } from '@/Components/Kit';
import { maxToolbarFontScale, size, space } from '@/theme/tokens';

// Window widths at a font scale of 1.
const MIN_WIDTH_FOR_LABELS = 320;
// The Spanish labels need 395 points once the record is saved.
const MIN_WIDTH_FOR_LABELS_AND_ICONS = 400;
const LABEL_ONLY_PROPS = { icon: null, grow: true, faceStyle: { paddingHorizontal: space.xs } };

/** Edit, Save and Export. They drop their icons or their labels as needed to fit on one row. */
export default function ResultButtons({ record, isInHeader, onEdit, onExport }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;

  if (isInHeader || scaledWidth < MIN_WIDTH_FOR_LABELS) {
    return (
      <>
        <IconButton icon="pencil-outline" label={t('result.edit')} onPress={onEdit} />
        <SaveButton as={IconButton} record={record} />
        <Button
          grow={!isInHeader}
          label={t('result.export')}
          maxFontSizeMultiplier={maxToolbarFontScale}
          onPress={onExport}
          faceStyle={styles.compactFace}
        />
      </>
    );
  }

  const layoutProps = scaledWidth < MIN_WIDTH_FOR_LABELS_AND_ICONS ? LABEL_ONLY_PROPS : {};
  return (
    <>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('result.edit')}
        onPress={onEdit}
        {...layoutProps}
      />
      <SaveButton record={record} {...layoutProps} />
      <Button grow label={t('result.export')} onPress={onExport} {...layoutProps} />
    </>
  );
}

const styles = StyleSheet.create({
  // With its 4-point bottom edge, the Button is as tall as an IconButton.
  compactFace: { minHeight: size.target - 4 },
});
