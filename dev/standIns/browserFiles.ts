import type { Files } from '@/services/types';

const blobUrls: string[] = [];

function blobUrl(text: string, type: string): string {
  const url = URL.createObjectURL(new Blob([text], { type: `${type};charset=utf-8` }));
  blobUrls.push(url);
  return url;
}

export const browserFiles: Files = {
  async shareText({ name, text }) {
    const link = document.createElement('a');
    link.href = blobUrl(text, 'application/octet-stream');
    link.download = name;
    link.click();
  },

  async sharePdf({ html, paper }) {
    const tab = window.open(blobUrl(`${html}<style>@page { size: ${paper}; }</style>`, 'text/html'));
    if (!tab) throw new Error('The browser blocked the new tab.');
    tab.addEventListener('load', () => tab.print());
  },

  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      const finish = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { name: file.name, bytes: file.size, readText: () => file.text() } : null);
      };
      input.type = 'file';
      input.hidden = true;
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),

  clearCache: async () => blobUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
