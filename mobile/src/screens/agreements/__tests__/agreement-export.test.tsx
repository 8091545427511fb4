import { waitFor } from '@testing-library/react-native';

import { formatTimestamp } from '@/lib/dates';
import { pressButton, pressCard, renderApp } from '@tests/support/app';
import { createHiredJob } from '@tests/support/hiring';

async function exportAgreement(homeowner) {
  const { documentExport } = await renderApp(homeowner);
  await pressCard('Agreements');
  await pressCard('Lakshmi Gowda');
  await pressButton('Share as PDF');
  await waitFor(() => expect(documentExport.sharedFiles.size).toBe(1));
  return [...documentExport.sharedFiles.values()][0];
}

it("labels the terms in both parties' languages", async () => {
  const { homeowner, professional } = await createHiredJob();
  await professional.api.PATCH('/me', { body: { language: 'ta' } });

  const html = await exportAgreement(homeowner);

  expect(html).toContain('Start date');
  expect(html).toContain('தொடங்கும் நாள்');
});

it('gives the signature time in IST', async () => {
  const { homeowner, agreement } = await createHiredJob();

  expect(await exportAgreement(homeowner)).toContain(
    `Signed in the app, ${formatTimestamp(agreement.professionalSignedAt)} IST`,
  );
});

it('keeps markup in the special terms as text', async () => {
  const { homeowner } = await createHiredJob({ specialTerms: '<img src=x onerror=alert(1)>' });

  const html = await exportAgreement(homeowner);

  expect(html).toContain('&lt;img src=x onerror=alert(1)&gt;');
  expect(html).not.toContain('<img');
});
