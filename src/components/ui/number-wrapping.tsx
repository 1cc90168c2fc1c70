import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

const INCIDENT_NUMBER_PATTERN = /\b(\d{4}-\d{4,})\b/;

/**
 * Returns the children of a `Text`, with each incident number in `text` kept on one line. Unicode's
 * rules allow no break between a hyphen and a digit, but browsers add one.
 */
export function preventNumberWrapping(text: string): ReactNode[] {
  // `split` puts the captured numbers at the odd indexes.
  return text.split(INCIDENT_NUMBER_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} className="web:whitespace-nowrap">
        {part}
      </NativeText>
    ),
  );
}
