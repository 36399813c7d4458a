import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { AppProviders } from '@/components/root/AppProviders';
import { phoneViews } from '@/platform/phoneViews';
import { useDialogStore } from '@/store/dialogStore';
import { clearFilters } from '@/store/documentFilterStore';
import { useDoubleTapStore } from '@/store/doubleTapStore';
import { hideToast } from '@/store/toastStore';

import { buildLabelPattern } from './labelPattern';
import { type TestPhone } from './testPhone';

type Role = 'button' | 'tab' | 'radio' | 'checkbox';

const TIMER_STEP_MS = 150;
const TIMER_STEP_COUNT = 8;

let tapCount = 0;

/** Presses and manual field focuses since the launch. */
export const getTapCount = () => tapCount;

/** Advances past animations and the double-tap window, in steps, so that effects run between timers. */
export async function advanceTimers() {
  for (let step = 0; step < TIMER_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}

export async function launchApp(phone: TestPhone, initialUrl = '/') {
  tapCount = 0;
  hideToast();
  useDoubleTapStore.setState(useDoubleTapStore.getInitialState());
  clearFilters();
  useDialogStore.setState(useDialogStore.getInitialState());
  const Providers = ({ children }: PropsWithChildren) => (
    <AppProviders services={phone.platformServices} views={phoneViews}>
      {children}
    </AppProviders>
  );
  renderRouter('./app', { wrapper: Providers });
  await advanceTimers();
  if (initialUrl === '/') return;
  act(() => router.push(initialUrl));
  await advanceTimers();
}

/** Queries what the user can reach: the topmost sheet, or else the screen. */
export function getTopLayer() {
  const topModal = screen.queryAllByTestId('modal').at(-1);
  return topModal ? within(topModal) : screen;
}

export function getControl(name: string | RegExp, role: Role = 'button') {
  return getTopLayer().getByRole(role === 'tab' && Platform.OS === 'ios' ? 'button' : role, {
    name: buildLabelPattern(name),
  });
}

export async function pressControl(name: string | RegExp, role: Role = 'button') {
  tapCount += 1;
  await act(async () => fireEvent.press(getControl(name, role)));
  await advanceTimers();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

/** Replaces the field's text key by key, and leaves the field. */
export async function typeText(label: string, text: string) {
  const input = getTopLayer().getByLabelText(label);
  if (!input.props.autoFocus) tapCount += 1;
  fireEvent(input, 'focus');
  fireEvent.changeText(input, '');
  for (const character of text) fireEvent.changeText(input, input.props.value + character);
  await act(async () => fireEvent(input, 'blur'));
}

export async function enterItem(description: string, unitPrice: string, quantity?: string) {
  await pressButtons('Add item');
  await typeText('Description', description);
  if (quantity) await typeText('Quantity', quantity);
  await typeText('Unit price', unitPrice);
  await pressButtons('Done');
}

export async function performPan(label: string, events: object[]) {
  let element = screen.getByLabelText(label);
  while (!element.props.gesture) element = element.parent!;
  await act(async () => fireGestureHandler(element.props.gesture, events));
}

export function drawStroke() {
  return performPan('Signature pad', [
    { x: 40, y: 120 },
    { x: 90, y: 60 },
    { x: 150, y: 130 },
    { x: 220, y: 80 },
  ]);
}

export function getPreviewHtml(): string {
  return screen.getAllByLabelText('Document preview', { includeHiddenElements: true }).at(-1)!.props.source
    .html;
}
