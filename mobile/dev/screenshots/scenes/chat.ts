import type { Page } from 'playwright-core';

import { createAuthHeaders, unwrapResponse } from '@/api/client';

import type { Scene, SceneContext, SceneControls } from '../scene';

async function scrollToButton(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button', { name, exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export async function createScenes({
  apiUrl,
  homeowner,
  applicant,
  professional,
}: SceneContext): Promise<Scene[]> {
  const { id } = await unwrapResponse(
    homeowner.api.POST('/conversations', { body: { userId: applicant.id } }),
  );
  const { items: messages } = await unwrapResponse(
    homeowner.api.GET('/conversations/{id}/messages', { params: { path: { id } } }),
  );
  const photoUrl = messages.find(({ type }) => type === 'image')!.mediaUrl;
  const photo = await fetch(apiUrl + photoUrl, { headers: createAuthHeaders(homeowner.token) });
  const buffer = Buffer.from(await photo.arrayBuffer());

  async function pickPhoto({ page, t, pressButton }: SceneControls): Promise<void> {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(t('media.camera'));
    await (await fileChooser).setFiles({ name: 'thali.jpg', mimeType: 'image/jpeg', buffer });
  }

  const scenes: Scene[] = [
    // The list comes first, because opening the chat marks its messages as read.
    { name: 'chats', path: 'chats' },
    { name: 'chats-empty', path: 'chats', account: professional },
    { name: 'chat' },
    {
      name: 'chat-voice-note',
      interact: ({ page, t }) => scrollToButton(page, t('voice.play')),
    },
    {
      name: 'chat-video',
      interact: ({ page, t }) => scrollToButton(page, t('messageTypes.video')),
    },
    { name: 'chat-professional', account: applicant },
    { name: 'chat-attach', interact: ({ t, pressButton }) => pressButton(t('chat.attach')) },
    { name: 'chat-attachment-preview', interact: pickPhoto },
    { name: 'chat-photo', interact: ({ t, pressButton }) => pressButton(t('messageTypes.image')) },
    {
      name: 'chat-photo-zoomed',
      async interact({ page, t, pressButton }) {
        await pressButton(t('messageTypes.image'));
        await page.getByAltText(t('messageTypes.image')).dblclick();
      },
    },
    {
      name: 'chat-recording',
      async interact({ page, t, pressButton }) {
        await pressButton(t('voice.record'));
        await page.getByText('0:01').waitFor();
      },
    },
    {
      name: 'chat-offline',
      account: applicant,
      async interact(controls) {
        const { page, t, pressButton } = controls;
        await page.getByText(t('messageTypes.location'), { exact: true }).waitFor();
        await page.evaluate(() => document.fonts.ready);
        await page.context().setOffline(true);
        await pickPhoto(controls);
        await pressButton(t('chat.send'));
        await page.getByPlaceholder(t('chat.placeholder')).fill('98765 43210');
      },
    },
    {
      name: 'chat-report',
      async interact({ t, pressButton }) {
        await pressButton(t('chat.menu'));
        await pressButton(t('report.action'));
      },
    },
  ];
  return scenes.map((scene) => ({ account: homeowner, path: `chats/${id}`, ...scene }));
}
