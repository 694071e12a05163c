import { openTab, pressButton, renderApp } from '@pinfold/test/render';

it('opens the composer with a link to the landing page', async () => {
  const { services } = await renderApp();
  await openTab('Settings');

  await pressButton('Recommend to a friend');

  expect(services.mailComposer.drafts).toMatchObject([
    { body: expect.stringMatching(/\nhttps:\/\/links\.pinfold\.example\/import$/) },
  ]);
});
