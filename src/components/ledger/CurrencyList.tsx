import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { CURRENCIES, defaultCurrency, requireCurrency, searchCurrencies } from '@/domain/money/currencies';
import { useServices } from '@/providers/ServicesProvider';

import { ChoiceRow } from '../ui/ChoiceRow';
import { EmptyState } from '../ui/EmptyState';
import { TextField } from '../ui/form/TextField';
import { Group } from '../ui/Group';
import { TextButton } from '../ui/TextButton';
import { useAnnouncement } from '../ui/useAnnouncement';

interface CurrencyListProps {
  value: string;
  onChange: (code: string) => void;
}

const USUAL = ['USD', 'CAD', 'GBP', 'AUD', 'EUR'];
const FIRST_MATCHES = 8;
const MORE_AT_A_TIME = 40;
const NO_MATCH = 'No currency found';

/** The likely currencies. The rest are drawn only when searched or asked for. */
export function CurrencyList({ value, onChange }: CurrencyListProps): ReactNode {
  const { locale } = useServices();
  const [query, setQuery] = useState('');
  const [extraRows, setExtraRows] = useState(0);
  // The choice moves to the top only with a new search, so that no row jumps from under a finger.
  const [leading, setLeading] = useState(value);

  const likely = [...new Set([leading, defaultCurrency(locale.currencyCode), ...USUAL])].map(requireCurrency);
  const isSearching = query.trim() !== '';
  const matches = isSearching ? searchCurrencies(query) : [...new Set([...likely, ...CURRENCIES])];
  const shown = matches.slice(0, (isSearching ? FIRST_MATCHES : likely.length) + extraRows);
  useAnnouncement(shown.length === 0 ? NO_MATCH : undefined);

  const search = (text: string): void => {
    setQuery(text);
    setExtraRows(0);
    setLeading(value);
  };
  const choose = (code: string): void => {
    Keyboard.dismiss();
    onChange(code);
  };

  return (
    <>
      <TextField
        label="Search currencies"
        placeholder="Name or country"
        value={query}
        onChangeText={search}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {shown.length === 0 ? (
        <EmptyState icon="search" title={NO_MATCH} text="Try its country, or a code such as USD." />
      ) : (
        <Group radioLabel="Currency">
          {shown.map(({ code, name }) => (
            <ChoiceRow
              key={code}
              role="radio"
              title={name}
              value={code}
              checked={code === value}
              onPress={() => choose(code)}
            />
          ))}
        </Group>
      )}
      {shown.length < matches.length && (
        <TextButton
          label="Show more currencies"
          trailingIcon="chevron-down"
          onPress={() => setExtraRows(extraRows + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}
