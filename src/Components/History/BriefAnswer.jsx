import { Fragment } from 'react';
import { Text } from '@/Components/Kit';
import { CellText, RichText } from '@/Components/Math';
import { useWording } from '@/hooks/useWording';

/** The parts of a summary's answer, run together as one text. It takes Text's props. */
export default function BriefAnswer({ parts, ...props }) {
  const comma = useWording().decimalSep === ',' ? '; ' : ', ';
  if (parts.length === 0) return null;

  return (
    <Text variant="label" {...props}>
      {parts.map(({ lead, value }, index) => (
        <Fragment key={index}>
          {index > 0 && comma}
          <RichText variant="caption" color="softInk">
            {lead}
          </RichText>
          <CellText cell={value} />
        </Fragment>
      ))}
    </Text>
  );
}
