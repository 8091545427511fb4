import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createJob } from '@dev/support/accounts';
import { getLocation } from '@tests/support/accounts';
import { enterText, pressButton, pressRole, renderApp } from '@tests/support/app';
import { createOpenJob } from '@tests/support/hiring';

/** Opens a feed of "Default job" and "Other job", which differ by `overrides`. */
async function openFeed(overrides) {
  const { homeowner, professional } = await createOpenJob({ title: 'Default job' });
  await createJob(homeowner, { title: 'Other job', ...overrides });
  await renderApp(professional);
  await screen.findByText('Other job');
}

it('filters by category', async () => {
  await openFeed({ category: 'driver' });

  await pressRole('radio', 'Driver');

  expect(await screen.findByText('Other job')).toBeVisible();
  expect(screen.queryByText('Default job')).toBeNull();
});

it('filters by the lowest pay', async () => {
  await openFeed({ budgetMax: 15000 });

  await pressButton('Pay and distance');
  await enterText('Lowest pay', '15,000');
  await pressButton('Show jobs');

  expect(await screen.findByText('Other job')).toBeVisible();
  expect(screen.queryByText('Default job')).toBeNull();
});

it('filters by distance', async () => {
  await openFeed({ location: getLocation(5) });

  await pressButton('Pay and distance');
  await pressRole('radio', '2 km');
  await pressButton('Show jobs');

  expect(await screen.findByText('Default job')).toBeVisible();
  expect(screen.queryByText('Other job')).toBeNull();
});

describe('paging', () => {
  const PAGE_SIZE = 20;

  /** Jest has no layout, so `list` renders only its first rows. Its data shows what is loaded. */
  async function openTwoPageFeed() {
    const { homeowner, professional } = await createOpenJob({
      title: 'Farthest job',
      location: getLocation(4),
    });
    for (let index = 0; index < PAGE_SIZE; index += 1)
      await createJob(homeowner, { title: 'Default job' });
    await renderApp(professional);
    await screen.findAllByText('Default job');
    const [list] = screen.container.queryAll(({ props }) => props.data?.length === PAGE_SIZE);
    return { homeowner, list };
  }

  it('appends the second page at the end of the list', async () => {
    const { list } = await openTwoPageFeed();

    await fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data.at(-1).title).toBe('Farthest job'));
    expect(list.props.data).toHaveLength(PAGE_SIZE + 1);
  });

  it('completes a running refresh before it appends a page', async () => {
    const { homeowner, list } = await openTwoPageFeed();
    await createJob(homeowner, { title: 'Nearest job', location: getLocation(1) });

    await act(() => {
      list.props.onRefresh();
    });
    await fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data.at(-1).title).toBe('Farthest job'));
    expect(list.props.data[0].title).toBe('Nearest job');
  });
});
