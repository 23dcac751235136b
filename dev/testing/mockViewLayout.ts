import { View } from 'react-native';

const VIEW_WIDTH = 390;
const VIEW_HEIGHT = 40;

/**
 * Gives every view a size. Without one, a FlashList finds that all of its items fit and renders
 * them; with one, it renders about the first ten.
 */
export function mockViewLayout(): void {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_, onSuccess) => onSuccess(0, 0, VIEW_WIDTH, VIEW_HEIGHT));
}
