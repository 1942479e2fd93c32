import { yupResolver } from '@hookform/resolvers/yup';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { decimal, shape } from '../../../domain/schema';
import { Button, FormNumberField } from '../../../src/components/common';
import { renderScreen } from '../../support/renderScreen';

function submit(typed: string) {
  const onSave = jest.fn();
  renderScreen(function PriceForm() {
    const { control, handleSubmit } = useForm({ resolver: yupResolver(shape({ price: decimal(0, 5000) })) });
    return (
      <>
        <FormNumberField control={control} name="price" label="Price" />
        <Button label="Save" onPress={handleSubmit(({ price }) => onSave(price))} />
      </>
    );
  });
  fireEvent.changeText(screen.getByLabelText('Price'), typed);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSave;
}

test.each(['1200', '１２００', '1,200', ' 1200 '])(
  '%j is read as 1200 and left as it was typed',
  async (typed) => {
    const onSave = submit(typed);
    await waitFor(() => expect(onSave).toHaveBeenCalledWith(1200));
    expect(screen.getByLabelText('Price').props.value).toBe(typed);
  },
);

test.each([
  ['15,5', 'Enter a number'],
  ['5001', 'Must be 5000 or less'],
  ['', 'Please fill this in'],
])('%j is explained beside the field', async (typed, message) => {
  const onSave = submit(typed);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});
