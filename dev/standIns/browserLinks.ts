import type { Links } from '@/services/types';

export const browserLinks: Links = {
  openPhoneSettings: async () => window.alert("On a phone, this opens Evendraw's page in Settings."),
  open: async (url) => void window.open(url, '_blank', 'noopener,noreferrer'),
};
