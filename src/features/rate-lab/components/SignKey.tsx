import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { plainText } from '@/domain/money/plainText';
import { CORNER, SIZE } from '@/theme/tokens';
import { widthInEms } from '@/theme/typography';

import type { ScenarioForm } from '../hooks/useScenario';

const FACE = '+/−';

/** Turns growth into a loss and back, since an iPhone's number pad has no minus key. */
export function SignKey({ form: { control, setValue, setFocus } }: { form: ScenarioForm }): ReactNode {
  const text = plainText(useWatch({ control, name: 'growth' }));
  const isNegative = text.startsWith('-');
  const digits = text.replace(/^[+-]/, '');

  const flip = (): void => {
    // Zero has no negative, so the sign stands alone and waits for a number.
    const awaitsDigits = !isNegative && Number(digits) === 0;
    setValue('growth', isNegative ? digits : `-${awaitsDigits ? '' : digits}`, { shouldValidate: true });
    if (awaitsDigits) setFocus('growth');
  };

  return (
    <Touchable
      label={`${FACE}, make growth ${isNegative ? 'positive' : 'negative'}`}
      onPress={flip}
      ground="brand"
      style={styles.key}
    >
      <Text variant="label" tone="emphasis" maxSize={SIZE.target / widthInEms(FACE)} centred>
        {FACE}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { borderRadius: CORNER.icon },
});
