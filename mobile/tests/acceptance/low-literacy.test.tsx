import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openSocket } from '@/services/socket';
import { usePreferencesStore } from '@/stores/preferences';
import { createFakeSpeechService } from '@dev/stand-ins/speech';
import { createAccount, createJob, sendOffer } from '@dev/support/accounts';
import { API_URL, createHomeowner, getLocation, listItems } from '@tests/support/accounts';
import { enterText, pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createOfferedJob, createOpenJob } from '@tests/support/hiring';

async function chooseWork(...skills) {
  await renderApp(await createHomeowner());
  await pressButton('Post a job');
  await pressRole('radio', 'Cook');
  for (const skill of skills) await pressRole('checkbox', skill);
}

test('Listen reads out a job', async () => {
  const { professional, job } = await createOpenJob();
  const { speech } = await renderApp(professional);

  await pressCard(job.title);
  await pressButton('Listen');

  expect(speech.spokenTexts).toEqual([expect.stringContaining('Pay: ₹9,000 to ₹12,000 a month')]);
});

test('Listen reads out the terms of an offer', async () => {
  const { professional } = await createOfferedJob({ specialTerms: 'Diwali bonus' });
  const { speech } = await renderApp(professional);

  await pressButton('You have an offer');
  await pressButton('Listen');

  expect(speech.spokenTexts).toEqual([expect.stringContaining('Special terms: Diwali bonus')]);
});

test('Listen is absent when the phone has no voice for the language', async () => {
  const { professional, job } = await createOpenJob();
  await renderApp(professional, {
    speech: { ...createFakeSpeechService(), findVoice: async () => null },
  });

  await pressCard(job.title);
  await pressButton('Apply');

  expect(screen.queryByText('Listen', { includeHiddenElements: true })).toBeNull();
});

test('skill chips suggest a title and a description', async () => {
  await chooseWork('Rotis', 'Veg food');

  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Help needed: Cook');
  expect(screen.getByLabelText('About the job')).toHaveDisplayValue(
    'We need help at home with this work: Rotis, Veg food',
  );
});

test('a skill chip does not replace a typed description', async () => {
  await chooseWork();
  await enterText('About the job', 'Dinner for three');

  await pressRole('checkbox', 'Rotis');

  expect(screen.getByLabelText('About the job')).toHaveDisplayValue('Dinner for three');
});

test("a professional sees a job's skills in their own language", async () => {
  const { professional } = await createOpenJob({ skills: ['rotis'] });
  await usePreferencesStore.setState({ language: 'hi' });

  await renderApp(professional);

  expect(await screen.findByText('रोटियाँ')).toBeVisible();
});

test('a screen reader announces a field error', async () => {
  await chooseWork();

  await pressButton('Post job');
  await screen.findAllByText('Please fill this in.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Please fill this in.');
});

test('a professional gets hired without typing anything but their pay', async () => {
  const homeowner = await createHomeowner();
  const job = await createJob(homeowner);
  const professional = await createAccount(API_URL, {
    role: 'professional',
    displayName: 'Savita',
    location: getLocation(),
  });
  await renderApp(professional, { openSocket });

  await pressButton('Finish your profile');
  await pressRole('checkbox', 'Cook');
  await enterText('Expected pay', '10000');
  await pressButton('Save');
  await pressCard(job.title);
  await pressButton('Apply');
  await pressButton('Send application');
  await pressButton('Message');
  await pressButton('I can start tomorrow.');
  await pressButton('Back');
  const [application] = await listItems(professional, '/me/applications');
  await sendOffer(homeowner, application.id);
  await pressButton('See offer');
  await pressButton('Accept and sign');
  await pressButton('Yes, sign');

  expect(await screen.findByText('Signed')).toBeVisible();
  expect(await listItems(homeowner, '/conversations')).toMatchObject([{ unreadCount: 1 }]);
});
