import { create } from 'zustand';

import { type commonMessages } from '@/i18n/messages/common';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tones';

interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuOption {
  label: string;
  hint?: string;
  icon: IconName;
  tone?: Tone;
  /** Called once the menu has left the screen, so it may present another sheet. */
  onPress: () => void;
}

type DialogContent =
  | ({ kind: 'confirmation' } & Confirmation)
  | { kind: 'menu'; title: string; options: MenuOption[] }
  | { kind: 'businessName'; title: string };

type Dialog = DialogContent & { resolve: (isConfirmed: boolean) => void };

interface DialogState {
  /** DialogHost shows the first one. */
  queue: Dialog[];
  /** The sheets on screen, bottom first. iOS cannot present a dialog while another sheet is open. */
  visibleSheetIds: string[];
}

export const useDialogStore = create<DialogState>(() => ({ queue: [], visibleSheetIds: [] }));

/** Resolves once the dialog has left the screen: true when the user confirmed it. */
export function showDialog(content: DialogContent): Promise<boolean> {
  const { queue } = useDialogStore.getState();
  const isRepeatedPress = queue.some((dialog) => dialog.title === content.title);
  if (isRepeatedPress) return Promise.resolve(false);
  return new Promise((resolve) => useDialogStore.setState({ queue: [...queue, { ...content, resolve }] }));
}

export function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  return showDialog({ kind: 'confirmation', ...confirmation });
}

/** `false` entries are left out, so that callers can write `isAvailable && option`. */
export function showMenu(title: string, options: (MenuOption | false)[]): void {
  void showDialog({ kind: 'menu', title, options: options.filter((option) => option !== false) });
}

export function finishDialog(dialog: Dialog, isConfirmed: boolean): void {
  useDialogStore.setState(({ queue }) => ({ queue: queue.filter((other) => other !== dialog) }));
  dialog.resolve(isConfirmed);
}

export function setSheetVisible(sheetId: string, isVisible: boolean): void {
  const otherIds = useDialogStore.getState().visibleSheetIds.filter((id) => id !== sheetId);
  useDialogStore.setState({ visibleSheetIds: isVisible ? [...otherIds, sheetId] : otherIds });
}

export function askToDiscard(messages: typeof commonMessages.en): Promise<boolean> {
  return askConfirmation({
    title: messages.discardTitle,
    body: messages.discardBody,
    confirmLabel: messages.discard,
    cancelLabel: messages.keepEditing,
    isDestructive: true,
  });
}
