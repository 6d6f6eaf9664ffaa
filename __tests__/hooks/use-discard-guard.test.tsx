import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/app';
import { Button, DiscardSheet, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { index: 1, routes: [{ name: 'List' }, { name: 'Form' }] };

function Form({ navigation, isDirty }) {
  const guard = useDiscardGuard(isDirty);
  function saveForm() {
    guard.allowLeaving();
    navigation.goBack();
  }
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveForm} />
      <DiscardSheet guard={guard} />
    </>
  );
}

function Navigator({ isDirty }) {
  return (
    <NavigationContainer initialState={INITIAL_STATE}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => <Text>The list</Text>}</Stack.Screen>
        <Stack.Screen name="Form">
          {({ navigation }) => <Form navigation={navigation} isDirty={isDirty} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

beforeEach(() => render(<Navigator isDirty />));

test('Keep editing stays on the form', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('Discard leaves the form', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('The list')).toBeOnTheScreen();
});

test('leaving after a save does not ask', async () => {
  await pressButton('Save');

  expect(await screen.findByText('The list')).toBeOnTheScreen();
});

test('a save that finishes while the question is open leaves the form', async () => {
  await pressButton('Back');
  await screen.findByText('Discard your changes?');

  screen.rerender(<Navigator isDirty={false} />);

  expect(await screen.findByText('The list')).toBeOnTheScreen();
});
