import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { devConfig } from '../../../dev/app/config';
import { Button, Sheet, Text, useSheetGuard } from '../../../src/components/common';
import { useDialogs } from '../../../src/context/dialogs';
import { Providers } from '../../../src/navigation/Providers';
import { Stack } from '../../../src/navigation/stack';
import { memberStore } from '../../support/renderScreen';

function Tab() {
  const { inform } = useDialogs();
  const [open, setOpen] = useState<'tab' | 'payment' | null>(null);
  const closePayment = useSheetGuard(true, () => setOpen('tab'));
  return (
    <>
      <Button label="Open tab" onPress={() => setOpen('tab')} />
      <Button label="Fail" onPress={() => inform({ title: 'Not saved' })} />
      {open && (
        <Sheet title="Tab" onClose={() => setOpen(null)}>
          <Button label="Settle" onPress={() => setOpen('payment')} />
          {open === 'payment' && (
            <Sheet title="Payment" onClose={closePayment}>
              <Button label="Give up" onPress={closePayment} />
            </Sheet>
          )}
        </Sheet>
      )}
    </>
  );
}

const navigation = createNavigationContainerRef();

function pressThrough(...names: string[]) {
  render(
    <Providers store={memberStore()} config={devConfig}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Tonight" component={Tab} />
          <Stack.Screen name="Orders">{() => <Text>Elsewhere</Text>}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const headings = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('iOS presents one view controller, however many sheets and alerts are open', () => {
  pressThrough('Open tab', 'Settle', 'Give up');
  expect(headings()).toHaveLength(3);
  expect(modals()).toHaveLength(1);
});

test('an alert on iOS needs no view controller, so nothing that is presented can keep it from showing', () => {
  pressThrough('Fail');
  expect(headings()).toEqual(['Not saved']);
  expect(modals()).toHaveLength(0);
});

test('VoiceOver’s scrub closes a sheet', () => {
  pressThrough('Open tab');
  fireEvent(screen.getByText('Settle'), 'accessibilityEscape');
  expect(headings()).toEqual([]);
});

test('Android’s back button closes only what is on top', async () => {
  pressThrough();
  jest.replaceProperty(Platform, 'OS', 'android');
  for (const name of ['Open tab', 'Settle', 'Give up']) fireEvent.press(screen.getByText(name));
  await act(async () => modals().at(-1)!.props.onRequestClose());
  expect(headings()).toEqual(['Tab', 'Payment']);
});

test('a sheet gives way to a screen that a notification opens, and is there again on return', () => {
  pressThrough('Open tab');
  act(() => navigation.navigate('Orders'));
  expect(modals()).toHaveLength(0);
  act(() => navigation.goBack());
  expect(headings()).toEqual(['Tab']);
});
