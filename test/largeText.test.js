import { screen } from '@testing-library/react-native';

import { MAX_BAR_FONT_SCALE } from '../src/constants/theme';
import { CUSTOMER, pressText, renderApp } from './support/renderApp';

beforeEach(async () => {
  jest.useFakeTimers();
  await renderApp();
  await pressText('Add Vehicle');
});

test("a header's text has a scale limit", () => {
  expect(screen.getByText('Step 1 of 4')).toHaveProp('maxFontSizeMultiplier', MAX_BAR_FONT_SCALE);
});

test("the scanner's text has a scale limit", async () => {
  await pressText(CUSTOMER.name);

  expect(screen.getByText('Find')).toHaveProp('maxFontSizeMultiplier', MAX_BAR_FONT_SCALE);
});

test("a list's text has no scale limit", () => {
  expect(screen.getByText(CUSTOMER.name)).not.toHaveProp('maxFontSizeMultiplier');
});
