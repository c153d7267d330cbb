import { openApp, openTab, tap } from '@test/support/screens';

jest.mock('../../../app.json', () => {
  const { expo } = jest.requireActual('../../../app.json');
  return { expo: { ...expo, extra: { privacyPolicyUrl: 'https://example.com/privacy' } } };
});

test('About links to the privacy policy once its address is set', async () => {
  const phone = await openApp();
  await openTab('Settings');
  await tap('About');

  await tap('Privacy policy');

  expect(phone.systemCalls).toEqual(['Open https://example.com/privacy']);
});
