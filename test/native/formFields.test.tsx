import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { AppShell } from '../../App';
import { calendarDateSchema, createIntegerSchema, createTextSchema, ratingSchema } from '../../domain/fieldSchemas';
import { Button, Screen } from '../../src/components/ui';
import {
  FormDateField,
  FormNumberField,
  FormSelectField,
  FormStepSlider,
  FormTextField,
} from '../../src/components/ui/FormFields';
import { pressButton } from '../support/native/controls';

const schema = z.object({
  name: createTextSchema(5),
  shirtNumber: createIntegerSchema(0, 99).nullable(),
  date: calendarDateSchema,
  rating: ratingSchema.nullable(),
  opponent: z.number(),
});
const defaultValues = { name: '', shirtNumber: 9, date: '2026-12-12', rating: null, opponent: 0 };
const opponentOptions = Array.from({ length: 400 }, (_, index) => ({ value: index, label: `Málaga ${index}` }));

async function renderForm() {
  const onSave = jest.fn();
  function Form() {
    const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });
    return (
      <Screen footer={<Button label="Save" onPress={handleSubmit((values) => onSave(values))} />}>
        <FormTextField control={control} name="name" label="Name" characterLimit={5} />
        <FormNumberField control={control} name="shirtNumber" label="Shirt number" />
        <FormDateField control={control} name="date" label="Date" />
        <FormStepSlider
          control={control}
          name="rating"
          label="Rating"
          min={1}
          max={10}
          step={0.5}
          emptyLabel="Not rated"
        />
        <FormSelectField control={control} name="opponent" label="Opponent" options={opponentOptions} />
      </Screen>
    );
  }
  render(<Form />, { wrapper: AppShell });
  await screen.findByLabelText('Name');
  return onSave;
}

test.each([
  ['0', 0],
  [' 07 ', 7],
  ['', null],
])('a number field saves "%s" as %s', async (text, shirtNumber) => {
  const onSave = await renderForm();
  await userEvent.paste(screen.getByLabelText('Shirt number'), text);
  await pressButton('Save');
  expect(onSave).toHaveBeenCalledWith({ ...defaultValues, shirtNumber });
});

test.each(['abc', '1e1', '7,5', '100'])('a number field refuses "%s" and keeps it', async (text) => {
  await renderForm();
  await userEvent.paste(screen.getByLabelText('Shirt number'), text);
  await pressButton('Save');
  expect(await screen.findByText('Enter a whole number from 0 to 99.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shirt number')).toHaveDisplayValue(text);
});

test('text past its limit gets a message that names the limit', async () => {
  await renderForm();
  await userEvent.paste(screen.getByLabelText('Name'), 'Maximilian');
  await pressButton('Save');
  expect(await screen.findByText('Use 5 characters or fewer.')).toBeOnTheScreen();
});

test('a date picked late in the evening is saved as that day', async () => {
  const onSave = await renderForm();
  await pressButton('Date: 12 December 2026');
  fireEvent(screen.UNSAFE_getByProps({ isVisible: true, mode: 'date' }), 'confirm', new Date(2026, 11, 31, 23, 30));
  await pressButton('Save');
  expect(onSave).toHaveBeenCalledWith({ ...defaultValues, date: '2026-12-31' });
});

test('an empty slider steps from the middle of its range', async () => {
  const onSave = await renderForm();
  await pressButton('Increase Rating');
  await pressButton('Save');
  expect(onSave).toHaveBeenCalledWith({ ...defaultValues, rating: 6 });
});

test('a long list of options is searched without regard to case or accents', async () => {
  const onSave = await renderForm();
  await pressButton('Opponent: Málaga 0');
  await userEvent.paste(screen.getByLabelText('Search'), 'MALAGA 399');
  await userEvent.press(screen.getByRole('radio', { name: 'Málaga 399' }));
  await pressButton('Save');
  expect(onSave).toHaveBeenCalledWith({ ...defaultValues, opponent: 399 });
});
