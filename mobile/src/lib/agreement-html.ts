/** Builds the printable agreement, with each label and value in every party's language. */
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import type { AgreementResponse, Role } from '@/api/schema';
import { COLORS } from '@/theme/colors';

import { describeTerms, formatAddress } from './agreements';
import { formatDate, formatTimestamp } from './dates';
import { formatPartyName } from './parties';

type GetText = (t: TFunction) => string;

const { foreground, border, tint } = COLORS.light;

const STYLE_SHEET = `
  @page { size: A4; margin: 16mm }
  body { margin: 0; color: ${foreground.default}; font: 10.5pt/1.5 sans-serif }
  h1 { margin: 0; color: ${foreground.blue}; font-size: 17pt }
  h2 { margin: 12pt 0 4pt; font-size: 11pt; break-after: avoid }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${foreground.blue} }
  div { white-space: pre-wrap; overflow-wrap: anywhere }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { padding: 5pt 6pt; border-bottom: 1px solid ${border}; vertical-align: top }
  th { width: 36%; color: ${foreground.secondary}; font-weight: normal }
  th div { text-align: start }
  tr { break-inside: avoid }
  .signatures { margin: 12pt 0; background: ${tint.muted}; print-color-adjust: exact }
  footer { color: ${foreground.muted}; font-size: 8.5pt }
`;

/** Every text enters the document through this function, which escapes it. */
function renderText(translators: TFunction[], getText: GetText): string {
  const distinctTexts = new Set(translators.map(getText));
  return [...distinctTexts].map((text) => `<div dir="auto">${escapeHtml(text)}</div>`).join('');
}

function listRows(agreement: AgreementResponse): [label: GetText, value: GetText][] {
  const { terms, status, addressLine, endDate } = agreement;
  const rows: [GetText, GetText][] = [
    [(t) => t('jobEditor.title'), () => agreement.jobTitle],
    [(t) => t('agreement.version', { version: agreement.version }), (t) => t(`status.${status}`)],
  ];
  if (addressLine !== null) rows.push([(t) => t('job.address'), () => formatAddress(agreement)]);
  for (const [index, { name }] of describeTerms(terms).entries()) {
    if (name === 'specialTerms') continue;
    rows.push([(t) => t(`terms.${name}`), (t) => describeTerms(terms, t)[index]!.text]);
  }
  if (endDate !== null) rows.push([(t) => t('ending.lastDay'), (t) => formatDate(endDate, t)]);
  return rows;
}

/** Special terms take the full width, and can continue on the next page. */
function renderSpecialTerms({ terms }: AgreementResponse, translators: TFunction[]): string {
  if (!terms.specialTerms) return '';
  return `<h2>${renderText(translators, (t) => t('terms.specialTerms'))}</h2>
    ${renderText(translators, () => terms.specialTerms)}`;
}

function renderSignature(
  agreement: AgreementResponse,
  role: Role,
  translators: TFunction[],
): string {
  const signedAt = agreement[`${role}SignedAt`];
  const getSignature: GetText = (t) =>
    signedAt
      ? t('agreement.signedAt', { time: formatTimestamp(signedAt, t) })
      : t('agreement.notSigned');
  return `<td>
    ${renderText(translators, (t) => t(`roles.${role}.name`))}
    <b>${renderText(translators, (t) => formatPartyName(agreement[role], t))}</b>
    ${renderText(translators, getSignature)}
  </td>`;
}

export function buildAgreementHtml(agreement: AgreementResponse, translators: TFunction[]): string {
  const rows = listRows(agreement).map(
    ([label, value]) =>
      `<tr><th>${renderText(translators, label)}</th><td>${renderText(translators, value)}</td></tr>`,
  );
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <style>${STYLE_SHEET}</style>
    <header><h1>${renderText(translators, (t) => t('agreement.title'))}</h1></header>
    <table>${rows.join('')}</table>
    ${renderSpecialTerms(agreement, translators)}
    <table class="signatures"><tr>
      ${renderSignature(agreement, 'homeowner', translators)}
      ${renderSignature(agreement, 'professional', translators)}
    </tr></table>
    <footer>
      ${renderText(translators, (t) => t('privacy.money'))}
      ${renderText(translators, () => agreement.id)}
    </footer>`;
}
