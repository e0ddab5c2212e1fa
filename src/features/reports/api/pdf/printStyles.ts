import { lightPalette } from '@/theme/palettes';

import { type Markup, markup } from './markup';
import { CELL } from './measures';

const { text, secondary, emphasis, fill } = lightPalette.tile;
const { outline } = lightPalette;
const faint = lightPalette.inset.fill;

/** Printers drop backgrounds and colour, so weight and ruled lines do all the work. */
export function printStyles(runningTitle: string): Markup {
  const font = markup`-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif`;
  return markup`<style>
    @page { margin: 42pt }
    @page {
      @bottom-left { content: '${runningTitle}'; font: 8pt ${font}; color: ${secondary} }
      @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt ${font}; color: ${secondary} }
    }
    * { margin: 0; box-sizing: border-box }
    body { font: 10pt/13.5pt ${font}; color: ${text}; orphans: 1; widows: 1; -webkit-text-size-adjust: none }
    header { padding-bottom: 8pt; border-bottom: 2pt solid ${emphasis} }
    h1 { margin: 4pt 0 2pt; font-size: 21pt; line-height: 26pt }
    h2 { margin-bottom: 4pt; font-size: 12pt; line-height: 16pt; color: ${emphasis} }
    /* WebKit prints with no regard for break-inside, but keeps an inline block whole. */
    section { display: inline-block; width: 100%; padding-top: 14pt; vertical-align: top }
    .own-page { display: block; padding-top: 0; break-before: page }
    tr { break-inside: avoid }
    .spread { display: flex; justify-content: space-between; gap: 16pt }
    .brand { font-weight: 700; color: ${emphasis} }
    .note { margin-top: 5pt; font-size: 9pt; line-height: 12pt; color: ${secondary} }
    .figures { display: flex; flex-wrap: wrap; gap: 6pt; margin-bottom: 6pt }
    .figures p { flex: 1; padding: 6pt 9pt; border: 0.75pt solid ${outline}; border-radius: 6pt; white-space: nowrap }
    .figures strong { display: block; font-size: 14pt; line-height: 18pt }

    table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: ${CELL.fontSize}pt; line-height: ${CELL.lineHeight}pt }
    th, td { padding: ${CELL.padding}pt 0 ${CELL.padding}pt ${CELL.gap}pt; text-align: left; vertical-align: top; white-space: nowrap }
    .wrapping { white-space: normal; overflow-wrap: anywhere }
    th:first-child, td:first-child { padding-left: 0 }
    th { vertical-align: bottom; border-bottom: ${CELL.rule}pt solid ${text} }
    tr + tr td { border-top: ${CELL.rule}pt solid ${faint} }
    tr.spilt td { padding-top: 0; border-top: 0; font-style: italic }
    tr.total td { font-weight: 700; border-top-color: ${text} }
    .amount { text-align: right; font-variant-numeric: tabular-nums }

    svg { display: block; width: 100%; font-size: 8.5px }
    text { fill: ${secondary} }
    path { fill: none }
    .grid { stroke: ${outline}; stroke-width: 0.5; opacity: 0.4 }
    .bar { fill: ${outline} }
    .opening { fill: ${fill}; stroke: ${outline} }
    .so-far { stroke: ${text}; stroke-width: 1.75; stroke-linejoin: round }
    .even { stroke: ${text}; stroke-width: 0.75; stroke-dasharray: 4 3 }
  </style>`;
}
