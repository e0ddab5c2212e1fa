import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';

import { LEGAL_PAGES } from '../legalPages';

export function LegalScreen({ route }: StaticScreenProps<ReactNavigation.RootParamList['Legal']>): ReactNode {
  const { title, parts } = LEGAL_PAGES[route.params.page];
  return (
    <Screen title={title}>
      {Object.entries(parts).map(([heading, text]) => (
        // A stop for the keyboard, which could not otherwise scroll a page that has no controls.
        <Tile key={heading} tabIndex={0}>
          <Text variant="section" heading={2}>
            {heading}
          </Text>
          <Text>{text}</Text>
        </Tile>
      ))}
    </Screen>
  );
}
