import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, restartApp } from '@tests/support/app';
import { createOpenJob } from '@tests/support/hiring';

afterEach(() => jest.restoreAllMocks());

it('recovers from cached data that a screen cannot render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { professional, job } = await createOpenJob();
  const services = await renderApp(professional);
  await screen.findByText(job.title);
  const feedKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('feed'));
  await AsyncStorage.setItem(
    feedKey,
    (await AsyncStorage.getItem(feedKey)).replace('"schedule"', '"renamed"'),
  );
  await restartApp(services);

  await pressButton('Try again');

  expect(await screen.findByText(job.title)).toBeVisible();
});
