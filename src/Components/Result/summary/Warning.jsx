import { Banner } from '@/Components/Kit';
import { RichText } from '@/Components/Math';

/** One of a worksheet's warnings. `onOffer(offer)` takes up its remedy, if it has one. */
export default function Warning({ warning: { text, hint, offer }, onOffer }) {
  const action = offer &&
    onOffer && { label: <RichText>{offer.label}</RichText>, onPress: () => onOffer(offer) };
  return (
    <Banner tone="warning" text={<RichText>{hint ? `${text} ${hint}` : text}</RichText>} action={action} />
  );
}
