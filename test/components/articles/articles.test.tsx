import { act, fireEvent, screen } from '@testing-library/react-native';

import { addArticleEndpoints, buildArticle } from '../../fakes/api/articles';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';

const TIRES = buildArticle({ title: 'Tires <b>& wheels</b>' });
const SEDONA = buildArticle({ id: 'article-2', title: 'Sedona', topic: 'destinations', body: '' });

async function openList() {
  const context = await createTestApp();
  addArticleEndpoints(context.fakeApi, [TIRES, SEDONA]);
  renderApp(context, '/articles');
  await screen.findByText('Sedona');
  return context;
}

test('a topic hides the other articles', async () => {
  await openList();

  fireEvent.press(screen.getByRole('radio', { name: 'DIY' }));

  expect(screen.queryByText('Sedona')).toBeNull();
});

test('search finds a word that is only in the body', async () => {
  await openList();

  fireEvent.changeText(screen.getByLabelText('Search articles'), 'gauge');

  expect(await screen.findByText(TIRES.title)).toBeTruthy();
  expect(screen.queryByText('Sedona')).toBeNull();
});

test('a title that looks like HTML stays text in the reader', async () => {
  await openList();

  fireEvent.press(screen.getByText(TIRES.title));

  const { html } = (await screen.findByTestId('article-view')).props;
  expect(html).toContain('<h1>Tires &lt;b&gt;&amp; wheels&lt;/b&gt;</h1>');
});

test('an article that was never opened says so offline', async () => {
  const { setOnline } = await openList();
  act(() => setOnline(false));

  fireEvent.press(screen.getByText('Sedona'));

  expect(await screen.findByText('This article isn’t on your phone')).toBeTruthy();
});
