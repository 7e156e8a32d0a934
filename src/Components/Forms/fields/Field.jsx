import { useController } from 'react-hook-form';
import { RichText } from '@/Components/Math';
import { useWording } from '@/hooks/useWording';
import { spokenRich } from '@/presentation/typeset/speech';
import MathInput from '../MathInput';

/** The form's value `name`, under a `label` in rich text. */
export default function Field({ name, label, ...props }) {
  const { language } = useWording();
  const { value, onChange } = useController({ name }).field;

  return (
    <MathInput
      name={name}
      value={value}
      onChange={onChange}
      label={<RichText>{label}</RichText>}
      aria-label={spokenRich(label, language)}
      {...props}
    />
  );
}
