import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { pressButton, user } from '@/__tests__/support/app';
import { Button, Dropdown, NoticeContext, Sheet, Text, ToastProvider } from '@/components/ui';
import { useToast } from '@/hooks/use-toast';

describe('Dropdown', () => {
  const options = Array.from({ length: 5000 }, (_, index) => ({
    value: index,
    label: `Zone ${index}`,
    description: index === 4321 ? 'Façade' : undefined,
  }));

  test('renders only the first of thousands of options', async () => {
    render(<Dropdown label="Zone" options={options} value={null} onChange={jest.fn()} />);

    await pressButton('Zone: Choose');

    expect(screen.getAllByRole('radio').length).toBeLessThan(50);
  });

  test('finds an option by its description, without the accent', async () => {
    const onChange = jest.fn();
    render(<Dropdown label="Zone" options={options} value={null} onChange={onChange} />);

    await pressButton('Zone: Choose');
    await user.paste(screen.getByLabelText('Search'), 'FACADE');
    await user.press(screen.getByRole('radio'));

    expect(onChange).toHaveBeenCalledWith(4321);
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });
});

describe('Sheet', () => {
  test.each([
    ['Discard', 1],
    ['Keep editing', 0],
  ])(
    'closing with unsaved input asks first, and %s closes it %i times',
    async (answer, closeCount) => {
      const onClose = jest.fn();
      render(<Sheet isVisible isDirty title="Note" onClose={onClose} />);

      await pressButton('Close');
      await pressButton(answer);

      expect(onClose).toHaveBeenCalledTimes(closeCount);
    },
  );

  test.each([
    ['ios', 1],
    ['android', 2],
  ])(
    'on %s, a sheet above another uses %i native modals in total',
    async (platform, modalCount) => {
      const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
      render(<Sheet isVisible isDirty title="Note" onClose={jest.fn()} />);

      await pressButton('Close');

      expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
      expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(modalCount);
      platformProperty.restore();
    },
  );

  test('shows the notice', () => {
    render(
      <NoticeContext value={<Text>Demo</Text>}>
        <Sheet isVisible title="Note" onClose={jest.fn()} />
      </NoticeContext>,
    );

    expect(screen.getByText('Demo')).toBeOnTheScreen();
  });
});

test('a toast shown in a sheet stays after the sheet closes', async () => {
  function SheetWithToast() {
    const showToast = useToast();
    const [isVisible, setIsVisible] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsVisible(true)} />
        <Sheet isVisible={isVisible} title="Note" onClose={() => setIsVisible(false)}>
          <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
        </Sheet>
      </>
    );
  }
  render(<SheetWithToast />, { wrapper: ToastProvider });
  await pressButton('Open');
  await pressButton('Save');
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await pressButton('Close');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
