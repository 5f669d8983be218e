import { createFakeKeyValues } from '../../test/fakes/fakeStorage';
import { createMobileLanguage } from './language';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }] }));

function createNativeModule(hasAppLanguageSetting: boolean) {
  return {
    hasAppLanguageSetting: () => hasAppLanguageSetting,
    getSystemLanguages: jest.fn(),
    getAppLanguage: jest.fn(),
    setAppLanguage: jest.fn(),
  };
}

it("writes the language to the system's per-app setting", async () => {
  const nativeModule = createNativeModule(true);

  await createMobileLanguage(nativeModule, createFakeKeyValues()).setAppLanguage('ja');

  expect(nativeModule.setAppLanguage.mock.calls).toEqual([['ja']]);
});

describe('without a per-app setting', () => {
  it.each(['uk', null])('keeps the language %s across a restart', async (appLanguage) => {
    const keyValues = createFakeKeyValues();
    await createMobileLanguage(createNativeModule(false), keyValues).setAppLanguage(appLanguage);

    expect(await createMobileLanguage(createNativeModule(false), keyValues).getAppLanguage()).toBe(appLanguage);
  });

  it('lists the system languages in order of preference', async () => {
    const language = createMobileLanguage(createNativeModule(false), createFakeKeyValues());

    expect(await language.getSystemLanguages()).toEqual(['pt-BR', 'en-US']);
  });
});
