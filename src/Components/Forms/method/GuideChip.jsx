import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner, Card, Chip, Sheet } from '@/Components/Kit';
import { MathView, RichText } from '@/Components/Math';
import { useSheet } from '../useSheet';

// A fraction cannot wrap, so formulas are scaled down in a narrower window.
const MIN_WIDTH_FOR_FULL_SCALE = 380;

export default function GuideChip({ guide }) {
  const { t } = useTranslation();
  const { open, ...sheet } = useSheet();
  const { width } = useWindowDimensions();
  const formulaScale = Math.min(1, width / MIN_WIDTH_FOR_FULL_SCALE);

  return (
    <>
      <Chip icon="lightbulb-on-outline" label={t('form.guide.title')} onPress={open} />
      <Sheet title={t('form.guide.title')} {...sheet}>
        <RichText>{guide.idea}</RichText>
        <Card well>
          <MathView lines={guide.formulas} centered={guide.formulas.length === 1} scale={formulaScale} />
        </Card>
        <Banner tone="good" title={t('form.guide.converges')} text={<RichText>{guide.converges}</RichText>} />
        <Banner tone="warning" title={t('form.guide.fails')} text={<RichText>{guide.fails}</RichText>} />
      </Sheet>
    </>
  );
}
