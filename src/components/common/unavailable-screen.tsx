import type { ComponentProps } from 'react';

import { UnavailableState } from './error-state';
import { Screen } from './screen';
import { ScrollContent } from './scroll-content';

interface UnavailableScreenProps extends ComponentProps<typeof UnavailableState> {
  title: string;
}

export function UnavailableScreen({ title, reason }: UnavailableScreenProps) {
  return (
    <Screen title={title}>
      <ScrollContent>
        <UnavailableState reason={reason} />
      </ScrollContent>
    </Screen>
  );
}
