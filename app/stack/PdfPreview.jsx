import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen, TextField } from '@/Components/Kit';
import DetailsChip from '@/Components/Pdf/DetailsChip';
import IncludeOptions from '@/Components/Pdf/IncludeOptions';
import PagesPreview from '@/Components/Pdf/PagesPreview';
import PaperChip from '@/Components/Pdf/PaperChip';
import ShareActions from '@/Components/Pdf/ShareActions';
import { usePdfChoices } from '@/hooks/usePdfChoices';
import { usePdfLayout } from '@/hooks/usePdfLayout';
import { useWording } from '@/hooks/useWording';
import { worksheetOf } from '@/presentation/worksheet';
import { useRecordStore } from '@/stores/useRecordStore';
import { space } from '@/theme/tokens';

export default function PdfPreview({ navigation }) {
  const { t } = useTranslation();
  const record = useRecordStore((state) => state.record);
  const wording = useWording();
  const worksheet = useMemo(() => worksheetOf(record, wording), [record, wording]);
  const { choices, typedTitle, setTypedTitle, changeInclude } = usePdfChoices(record, worksheet);
  const layout = usePdfLayout(worksheet, choices);
  const [isEnlarged, setEnlarged] = useState(false);

  return (
    <Screen title={t('pdf.heading')} onBack={navigation.goBack} footer={<ShareActions layout={layout} />}>
      {!isEnlarged && (
        <>
          <TextField
            label={t('pdf.title')}
            value={typedTitle}
            placeholder={choices.title}
            onChangeText={setTypedTitle}
            returnKeyType="done"
            selectTextOnFocus
          />
          <IncludeOptions worksheet={worksheet} include={choices.include} onChange={changeInclude} />
          <View style={styles.row}>
            <DetailsChip choices={choices} style={styles.details} />
            <PaperChip />
          </View>
        </>
      )}
      <PagesPreview
        layout={layout}
        isEnlarged={isEnlarged}
        onToggleSize={() => setEnlarged(!isEnlarged)}
        onShorten={() => changeInclude({ steps: 'ends' })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  details: { flex: 1 },
});
