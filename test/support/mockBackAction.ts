import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Stands in for Android's back action, which asks the latest handler first. Returns the function that triggers it. */
export function mockBackAction(): () => Promise<void> {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => void [...handlers].reverse().some((handler) => handler(event)));
}
