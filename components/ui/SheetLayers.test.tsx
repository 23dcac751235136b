import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SheetContainer, SheetProvider } from './SheetLayers';

/** As in the library's portal, each sheet is a sibling of the screens. */
function Layers({ sheetTitles }: { sheetTitles: string[] }) {
  return (
    <>
      <SheetProvider>
        <Text>Screen</Text>
      </SheetProvider>
      {sheetTitles.map((title) => (
        <SheetContainer key={title}>
          <Text>{title}</Text>
        </SheetContainer>
      ))}
    </>
  );
}

function getLayerProps(text: string) {
  let layer = screen.getByText(text, { includeHiddenElements: true });
  while (layer.props.importantForAccessibility === undefined) layer = layer.parent;
  return layer.props;
}

test('an open sheet is modal for VoiceOver', () => {
  render(<Layers sheetTitles={['Picker']} />);

  expect(getLayerProps('Picker').accessibilityViewIsModal).toBe(true);
});

test('an open sheet hides the screen from TalkBack', () => {
  render(<Layers sheetTitles={['Picker']} />);

  expect(getLayerProps('Screen').importantForAccessibility).toBe('no-hide-descendants');
});

test('a second sheet hides the first from TalkBack', () => {
  render(<Layers sheetTitles={['Picker', 'Clubs']} />);

  expect(getLayerProps('Picker').importantForAccessibility).toBe('no-hide-descendants');
  expect(screen.getByText('Clubs')).toBeOnTheScreen();
});

test('the screen is accessible again after the last sheet closes', () => {
  render(<Layers sheetTitles={['Picker']} />);

  screen.rerender(<Layers sheetTitles={[]} />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
