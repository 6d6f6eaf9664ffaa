import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, user } from './app';

const ROW_NAME_PATTERN = /, (Not started|In progress|Completed), /;

function listRowNames() {
  return screen
    .queryAllByRole('button', { name: ROW_NAME_PATTERN })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

/** Waits until the list shows exactly the activities with `names`. Recycled rows have no order. */
export function waitForRows(names: string[]) {
  return waitFor(() => expect(listRowNames().sort()).toEqual([...names].sort()));
}

export async function chooseFilter(filterName: string, optionName: string | RegExp) {
  await pressButton(filterName);
  await user.press(await screen.findByRole('radio', { name: optionName }));
}
