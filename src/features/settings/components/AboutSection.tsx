import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { useServices } from '@/providers/ServicesProvider';

import type { LegalPageName } from '../legalPages';
import { Section } from './Section';

export function AboutSection(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const open = (page: LegalPageName): void => navigation.navigate('Legal', { page });
  return (
    <Section title="About">
      <Row icon="info" title="Disclaimer" onPress={() => open('disclaimer')} />
      <Row icon="book-open" title="Terms" onPress={() => open('terms')} />
      <Row icon="eye-off" title="Privacy" onPress={() => open('privacy')} />
      <Row icon="smartphone" title="Version" value={appVersion} />
    </Section>
  );
}
